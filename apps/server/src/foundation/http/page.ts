import type { Language } from "@pushtalk/protocol";
import { html, raw } from "hono/html";

export const PAGE_STYLE = `
  :root { color-scheme: light dark; font: 16px/1.5 system-ui, sans-serif; }
  body { margin: 0; background: light-dark(#fff, #1a1d21); color: light-dark(#111827, #e5e7eb); }
  header { padding: 16px 24px; background: light-dark(#111827, #0d0f12); color: #fff; font-size: 18px; font-weight: 700; }
  main { max-width: 400px; margin: 48px auto; padding: 0 24px; }
  h1 { font-size: 24px; line-height: 1.25; }
  label { display: block; margin-bottom: 4px; font-weight: 600; }
  input, button, a { display: block; box-sizing: border-box; width: 100%; padding: 12px 16px; font: inherit; }
  input { margin-bottom: 16px; border: 1px solid #6b7280; border-radius: 8px; }
  button, a { border: 0; border-radius: 10px; background: #1264a3; color: #fff; font-weight: 600; text-align: center; text-decoration: none; }
  [role="alert"] { margin-top: -12px; color: light-dark(#b91c1c, #fca5a5); }
`;

/** The frame of the few pages that mailed links open. */
export function page(language: Language, title: string, content: ReturnType<typeof html>) {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Push Talk</title>
        ${raw(`<style>${PAGE_STYLE}</style>`)}
      </head>
      <body>
        <header>Push Talk</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}
