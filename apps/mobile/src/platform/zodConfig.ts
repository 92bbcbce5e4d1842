import { z } from "zod";

// Otherwise zod compiles its parsers with `new Function`, which the page's content policy forbids.
z.config({ jitless: true });
