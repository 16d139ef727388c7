version: '2'
run:
  build-tags: [faults, geodata, s3]
linters:
  enable:
    - bodyclose
    - copyloopvar
    - depguard
    - errorlint
    - exhaustive
    - intrange
    - nolintlint
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - wastedassign
  settings:
    exhaustive:
      check: [mapliteral]
      explicit-exhaustive: true
    depguard:
      rules:
        production:
          files: ['**/cmd/**', '**/internal/**', '!$test']
          deny:
            - { pkg: soako/dev, desc: production code must not import dev/ }
            - { pkg: soako/test, desc: production code must not import test/ }
  exclusions:
    presets: [std-error-handling]
formatters:
  enable: [gofmt, goimports]
  settings:
    goimports:
      local-prefixes: [soako]
