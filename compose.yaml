services:
  porchlight:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://porchlight@database/porchlight
      PGPASSWORD: ${POSTGRES_PASSWORD:?Set POSTGRES_PASSWORD in .env}
      # Fixed inside the container. HOST and PORT in .env say where it is published.
      HOST: 0.0.0.0
      PORT: 4000
      MEDIA_DIR: /photos
    ports: ['${HOST:-0.0.0.0}:${PORT:-4000}:4000']
    stop_grace_period: 1m
    volumes: ['photos:/photos']
    depends_on:
      database: { condition: service_healthy }

  database:
    image: postgres:17
    restart: unless-stopped
    environment:
      POSTGRES_USER: porchlight
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD}
    volumes: ['database:/var/lib/postgresql/data']
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username porchlight
      interval: 2s
      retries: 30

volumes:
  photos:
  database:
