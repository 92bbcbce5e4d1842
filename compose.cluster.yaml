# Goes on top of compose.yaml: two nodes on PostgreSQL and Redis. See docs/deploying.md.
x-service: &service
  restart: unless-stopped
  logging: { driver: local }

x-node: &node
  environment:
    DATABASE_URL: postgres://pushtalk:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@postgres/pushtalk
    REDIS_URL: redis://redis
  depends_on:
    postgres: { condition: service_healthy }
    redis: { condition: service_healthy }

services:
  app: *node

  app2:
    <<: *node
    extends: { file: compose.yaml, service: app }

  caddy:
    environment:
      NODES: app:3000 app2:3000

  postgres:
    <<: *service
    image: postgres:17
    environment:
      POSTGRES_USER: pushtalk
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: [postgres:/var/lib/postgresql/data]
    healthcheck: { test: pg_isready -h 127.0.0.1 -U pushtalk, interval: 2s, retries: 30 }

  redis:
    <<: *service
    image: redis:7
    # It holds only what the nodes can rebuild, and none of that belongs on disk.
    command: [redis-server, --save, "", --appendonly, "no"]
    tmpfs: [/data]
    healthcheck: { test: redis-cli ping, interval: 2s, retries: 30 }

volumes:
  postgres:
