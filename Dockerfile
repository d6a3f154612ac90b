FROM node:24-slim AS package
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp

FROM node:24-slim
RUN --mount=from=package,source=/tmp,target=/package \
  npm install --global /package/skilled-people-*.tgz \
  && npm cache clean --force \
  && install --directory --owner=node --mode=700 /data
USER node
WORKDIR /data
VOLUME /data
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(answer => process.exit(answer.ok ? 0 : 1))"]
ENTRYPOINT ["skilled-people"]
CMD ["start"]
