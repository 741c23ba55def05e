FROM node:24-bookworm AS package
WORKDIR /source
COPY . .
RUN npm ci --no-audit --no-fund && npm pack --pack-destination /tmp

# Installed here, where there is a compiler, in case better-sqlite3 has no binary for the platform.
WORKDIR /opt/companion
RUN echo '{ "private": true, "allowScripts": { "better-sqlite3": true } }' > package.json \
  && npm install --no-audit --no-fund /tmp/workplace-companion-*.tgz

FROM node:24-bookworm-slim
COPY --from=package /opt/companion /opt/companion
ENV NODE_ENV=production HOST=0.0.0.0 PORT=8080 DATA_DIR=/data \
  PATH=/opt/companion/node_modules/.bin:$PATH
RUN install -d -o node -g node -m 700 /data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --interval=10s --start-period=60s CMD ["node", "-e", \
  "fetch(`http://127.0.0.1:${process.env.PORT}/health/ready`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
CMD ["companion", "serve"]
