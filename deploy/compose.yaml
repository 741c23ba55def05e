# Two servers on PostgreSQL and Valkey, for the proxy in nginx.conf. See docs/running.md.
name: companion

x-server: &server
  build: ..
  init: true
  restart: unless-stopped
  stop_grace_period: 45s
  env_file: .env
  environment:
    PUBLIC_URL: ${PUBLIC_URL:?set it in deploy/.env}
    DATABASE_URL: postgres://companion:${POSTGRES_PASSWORD:?set it in deploy/.env}@postgres/companion
    REDIS_URL: redis://valkey:6379
    DRAIN_SECONDS: 30
  volumes:
    - files:/data
  depends_on:
    postgres: { condition: service_healthy }
    valkey: { condition: service_healthy }

services:
  server-1:
    <<: *server
    ports: ['127.0.0.1:8080:8080']

  server-2:
    <<: *server
    ports: ['127.0.0.1:8081:8080']

  postgres:
    image: postgres:17
    restart: unless-stopped
    shm_size: 256mb
    environment:
      POSTGRES_USER: companion
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?set it in deploy/.env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username companion
      interval: 2s
      retries: 30

  valkey:
    image: valkey/valkey:8
    restart: unless-stopped
    # It holds nothing that must outlive it.
    command: ['valkey-server', '--save', '']
    healthcheck:
      test: valkey-cli ping
      interval: 2s
      retries: 30

volumes:
  files:
  database:
