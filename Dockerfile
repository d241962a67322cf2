FROM node:24-slim AS build
WORKDIR /source
COPY . .
# npm would otherwise look for Python and make, though better-sqlite3 comes ready built.
RUN npm ci --ignore-scripts
RUN mkdir /package && npm pack --pack-destination /package \
  && npm install --global --prefix /installed /package/homepoker-*.tgz

FROM node:24-slim
COPY --from=build /installed /usr/local
RUN install -d -o node -g node -m 700 /data
USER node
ENV HOST=0.0.0.0 PORT=8080 DATA_DIR=/data
VOLUME /data
WORKDIR /data
EXPOSE 8080
HEALTHCHECK --interval=15s --start-period=30s \
  CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["homepoker"]
CMD ["serve"]
