package: openapi
output: openapi.gen.go
generate:
  models: true
  gin-server: true
  strict-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  skip-prune: true
  # These read or write the raw connection, so they are plain Gin routes.
  exclude-tags: [media, realtime, webhooks]
