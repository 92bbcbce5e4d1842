import { execFileSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

/** Makes a self-signed certificate for loopback. Its files are removed when the process ends. */
export function makeCertificate() {
  const folder = mkdtempSync(join(tmpdir(), "push-talk-tls-"));
  process.on("exit", () => rmSync(folder, { recursive: true, force: true }));
  const [TLS_CERT, TLS_KEY] = [join(folder, "cert.pem"), join(folder, "key.pem")];
  const subject = ["-subj", "/CN=localhost", "-addext", "subjectAltName=DNS:localhost,IP:127.0.0.1"];
  const files = ["-out", TLS_CERT, "-keyout", TLS_KEY];
  execFileSync("openssl", ["req", "-x509", "-newkey", "rsa:2048", "-nodes", "-days", "2", ...subject, ...files], {
    stdio: "ignore",
  });
  return { env: { TLS_CERT, TLS_KEY }, ca: readFileSync(TLS_CERT, "utf8") };
}
