package: api
generate:
  models: true
  gin-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  # The WebSocket message schemas are not referenced by any operation.
  skip-prune: true
  name-normalizer: ToCamelCaseWithInitialisms
