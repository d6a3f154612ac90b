services:
  app:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      HOST: 0.0.0.0
      PORT: 3000
      DATA_DIR: /data
      DATABASE_URL: postgres://skilled_people:${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}@database/skilled_people
    ports:
      # Loopback only: a TLS proxy on the host goes in front.
      - 127.0.0.1:3000:3000
    volumes:
      - data:/data
    depends_on:
      database:
        condition: service_healthy

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: skilled_people
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=skilled_people]
      interval: 2s
      retries: 30

volumes:
  data:
  database:
