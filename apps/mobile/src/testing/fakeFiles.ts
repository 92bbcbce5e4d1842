import type * as Library from "expo-file-system";

/** Holds each folder that exists, with its files. */
const folders = new Map([["cache", new Map<string, string>()]]);

function filesIn(folder: string) {
  const files = folders.get(folder);
  if (!files) throw new Error("The folder does not exist");
  return files;
}

export class Directory implements Pick<Library.Directory, "exists" | "create"> {
  path: string;
  constructor(...parts: (string | Directory)[]) {
    this.path = parts.map((part) => (typeof part === "string" ? part : part.path)).join("/");
  }
  get exists() {
    return folders.has(this.path);
  }
  create: Library.Directory["create"] = (options) => {
    if (!this.exists) folders.set(this.path, new Map());
    else if (!options?.idempotent) throw new Error("The folder exists");
  };
  list = () => [...filesIn(this.path).keys()].map((name) => new File(this, name));
}

export const Paths = { cache: new Directory("cache"), document: new Directory("document") };

export class File implements Pick<Library.File, "exists" | "text" | "write" | "delete"> {
  static downloadFileAsync = jest.fn();
  folder: string;
  name: string;
  constructor(folder: Directory, name: string) {
    this.folder = folder.path;
    // A file's name becomes part of a URL, so a slash in it means a folder.
    this.name = decodeURIComponent(name);
    if (this.name.includes("/")) throw new Error("The folder does not exist");
  }
  get exists() {
    return folders.get(this.folder)?.has(this.name) ?? false;
  }
  async text() {
    if (!this.exists) throw new Error("The file does not exist");
    return filesIn(this.folder).get(this.name)!;
  }
  write: Library.File["write"] = async (content) => void filesIn(this.folder).set(this.name, content as string);
  delete() {
    if (!filesIn(this.folder).delete(this.name)) throw new Error("The file does not exist");
  }
}
