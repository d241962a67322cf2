# Home Poker on PostgreSQL, behind Caddy, which gets and renews the HTTPS certificate.
# Put DOMAIN and POSTGRES_PASSWORD in a file named .env, then run: docker compose up -d
services:
  homepoker:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://homepoker@postgres/homepoker
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN in .env}
      # Docker's private ranges. No port is published, so only these containers can connect.
      TRUST_PROXY: 10.0.0.0/8,172.16.0.0/12,192.168.0.0/16
    volumes:
      - data:/data
    depends_on:
      postgres:
        condition: service_healthy

  postgres:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: homepoker
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
    volumes:
      - postgres:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=homepoker]
      interval: 5s
      retries: 12

  caddy:
    image: caddy:2
    restart: unless-stopped
    command: caddy reverse-proxy --from ${DOMAIN:?Set DOMAIN in .env} --to homepoker:8080
    ports:
      - 80:80
      - 443:443
    volumes:
      - caddy:/data
    depends_on:
      - homepoker

volumes:
  data:
  postgres:
  caddy:
