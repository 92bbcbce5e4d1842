FROM node:24-bookworm-slim AS release
WORKDIR /source
COPY . .
# Optional. It is written into the browser app.
ARG EXPO_PUBLIC_GOOGLE_MAPS_KEY
RUN npm run release && mkdir /app && tar -xzf dist/push-talk-*.tar.gz -C /app --strip-components=1 --no-same-owner

# The same Bun as in package.json.
FROM oven/bun:1.5.0-slim
WORKDIR /app
COPY --from=release /app .
RUN bun install --frozen-lockfile --production --cache-dir /tmp/cache && rm -rf /tmp/cache \
  && install -d -o bun -g bun -m 700 /data

USER bun
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
VOLUME /data
EXPOSE 3000
# With TLS_CERT the certificate names the public host, not loopback.
HEALTHCHECK --interval=10s --timeout=5s --start-period=60s CMD ["bun", "-e", "const { TLS_CERT, PORT } = process.env; const reply = await fetch(`http${TLS_CERT ? 's' : ''}://127.0.0.1:${PORT}/health`, { tls: { rejectUnauthorized: false } }); process.exit(reply.ok ? 0 : 1)"]
CMD ["bun", "apps/server/src/main.ts"]
