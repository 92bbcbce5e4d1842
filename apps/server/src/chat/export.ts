import type { Language, Message } from "@pushtalk/protocol";
import { stringify } from "csv-stringify/sync";
import { readReceipts } from "../announcements/receipts";
import type { Database } from "../db/database";
import { type GroupAtRev, pageAfter } from "./history";

/** Small enough that chat and voice get their turns between pages. */
const PAGE_SIZE = 200;

// A spreadsheet set to Indonesian writes decimals with a comma, and so expects semicolons.
// prettier-ignore
const FORMS = {
  en: {
    delimiter: ",",
    deletedUser: "Deleted user",
    kinds: { text: "Message", announcement: "Announcement", system: "System" },
    header: ["No.", "Time (UTC)", "Sender", "Kind", "Text", "Reply to", "Edited (UTC)", "Deleted (UTC)", "Recipients", "Acknowledged", "Acknowledged by", "Delivered only", "Not delivered"],
  },
  id: {
    delimiter: ";",
    deletedUser: "Pengguna terhapus",
    kinds: { text: "Pesan", announcement: "Pengumuman", system: "Sistem" },
    header: ["No.", "Waktu (UTC)", "Pengirim", "Jenis", "Teks", "Balasan untuk", "Diubah (UTC)", "Dihapus (UTC)", "Penerima", "Dikonfirmasi", "Dikonfirmasi oleh", "Hanya terkirim", "Belum terkirim"],
  },
} satisfies Record<Language, unknown>;

type NamedReceipt = Awaited<ReturnType<typeof readReceipts>>[number];

const timeCell = (time: string | null) => time?.slice(0, 19).replace("T", " ");

/** A spreadsheet would turn "0812 345" into a number, and "1/2" into a date. */
const textCell = (text: string) => (/^[\d(.][\d\s.,:/%()eE+-]*$/.test(text) ? `'${text}` : text);

function receiptCells(receipts: NamedReceipt[]) {
  const acknowledged = receipts.filter((receipt) => receipt.acknowledgedAt);
  const delivered = receipts.filter((receipt) => receipt.deliveredAt && !receipt.acknowledgedAt);
  const undelivered = receipts.filter((receipt) => !receipt.deliveredAt);
  const line = ({ displayName, acknowledgedAt, deliveredAt }: NamedReceipt) =>
    deliveredAt ? `${displayName} (${timeCell(acknowledgedAt ?? deliveredAt)})` : displayName;
  return [
    receipts.length,
    acknowledged.length,
    ...[acknowledged, delivered, undelivered].map((some) => textCell(some.map(line).join("\n"))),
  ];
}

function toCells(message: Message, receipts: NamedReceipt[], { deletedUser, kinds }: (typeof FORMS)[Language]) {
  const { seq, createdAt, senderName, kind, system, body, replyTo, editedAt, deletedAt } = message;
  const text = system ? [system.key, system.subjectName ?? system.value].filter(Boolean).join(": ") : body;
  const cells = [
    seq,
    timeCell(createdAt),
    textCell(senderName ?? deletedUser),
    kinds[kind],
    textCell(text),
    replyTo?.seq,
    timeCell(editedAt),
    timeCell(deletedAt),
  ];
  return [...cells, ...(kind === "announcement" ? receiptCells(receipts) : ["", "", "", "", ""])];
}

async function* csvPieces(db: Database, group: GroupAtRev, language: Language) {
  const form = FORMS[language];
  const options = {
    delimiter: form.delimiter,
    record_delimiter: "windows",
    quoted_string: true,
    escape_formulas: true,
  } as const;
  // Without the byte order mark, Excel does not read it as UTF-8.
  yield stringify([form.header], { ...options, bom: true });
  for (let seq = 0, hasMore = true; hasMore;) {
    const page = await pageAfter(db, group, PAGE_SIZE, seq);
    const announced = page.messages.filter(({ kind }) => kind === "announcement").map(({ id }) => id);
    const receipts = Map.groupBy(
      announced.length > 0 ? await readReceipts(db, announced) : [],
      ({ messageId }) => messageId,
    );
    yield stringify(
      page.messages.map((message) => toCells(message, receipts.get(message.id) ?? [], form)),
      options,
    );
    seq = page.messages.at(-1)?.seq ?? seq;
    hasMore = page.hasMore;
  }
}

/** A group's history with its acknowledgements. A page is read only when the one before has been taken. */
export function exportHistory(db: Database, group: GroupAtRev, language: Language) {
  const pieces = csvPieces(db, group, language);
  return new ReadableStream<Uint8Array>({
    async pull(stream) {
      const { done, value } = await pieces.next();
      if (done) stream.close();
      else stream.enqueue(Buffer.from(value));
    },
  });
}
