import { Refusal } from "@pushtalk/protocol";
import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

export interface CsvDownload {
  url: string;
  headers: Record<string, string>;
  fileName: string;
}

/** Streams it into a file, and offers that to the share sheet. */
export async function downloadCsv({ url, headers, fileName }: CsvDownload) {
  const file = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { headers, idempotent: true }).catch(
    () => Promise.reject(new Refusal("unavailable", "The download failed.")),
  );
  await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
}
