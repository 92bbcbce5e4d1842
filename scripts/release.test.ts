import { expect, test } from "bun:test";
import { readFileSync } from "node:fs";
import { devDependencies } from "../package.json";

test("the Docker image runs the Bun that the tests run", () => {
  expect(readFileSync(`${import.meta.dir}/../Dockerfile`, "utf8")).toContain(`FROM oven/bun:${devDependencies.bun}-`);
});
