FROM node:24-bookworm-slim AS build
WORKDIR /app
COPY . .
RUN npm ci && npm run build

FROM node:24-bookworm-slim
ENV NODE_ENV=production MEDIA_DIR=/photos
WORKDIR /app
COPY package.json package-lock.json ./
COPY domain/package.json domain/
COPY backend/package.json backend/
COPY mobile/package.json mobile/
RUN npm ci --omit=dev --workspace backend && npm cache clean --force && install -d -o node /photos
COPY backend/migrations backend/migrations
COPY --from=build /app/backend/dist backend/dist
COPY --from=build /app/mobile/dist mobile/dist
USER node
VOLUME /photos
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["node", "backend/dist/server.js"]
