import { Refusal } from "@pushtalk/protocol";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  /** Once the download is aborted, no file is offered to the user. */
  signal: AbortSignal;
}

/**
 * Streams the download into a file, and offers that to the share sheet. The file stays, since the chosen app may read
 * it later.
 */
export async function downloadCsv({ url, headers, fileName, signal }: CsvDownload) {
  const file = new File(Paths.cache, fileName);
  try {
    await File.downloadFileAsync(url, file, { headers, signal, idempotent: true });
    if (signal.aborted) throw new Error("The download was called off as it finished.");
  } catch {
    // Android leaves a partial file behind after a failed download.
    if (file.exists) file.delete();
    throw new Refusal("unavailable", "The download failed.");
  }
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}

export function eraseDownloads() {
  for (const entry of new Directory(Paths.cache).list()) if (entry.name.endsWith(".csv")) entry.delete();
}
