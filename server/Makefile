.PHONY: generate check-generated lint test bench fuzz fault-check

generate:
	go generate ./...

# Compares the generator's output with the file on disk, and changes nothing.
check-generated:
	@cd api && go tool oapi-codegen -config oapi-codegen.yaml openapi.yaml | diff -u api.gen.go - \
		|| { echo 'api/api.gen.go is stale: run "make generate"'; exit 1; }

# The linter has its own module file, so that its dependencies stay out of go.mod. It runs gofmt too.
lint:
	go tool -modfile=tools/go.mod golangci-lint run ./...

# -parallel keeps the tests within PostgreSQL's default of 100 connections on any number of cores.
test:
	go test -race -count=1 -parallel=4 ./...

bench:
	go run ./dev/bench $(BENCH_FLAGS)

fuzz:
	go test -run='^$$' -fuzz=FuzzParseCursor -fuzztime=15s ./internal/study
	go test -run='^$$' -fuzz=FuzzCursorRoundTrip -fuzztime=5s ./internal/study

fault-check:
	go run ./dev/bench -faults $(BENCH_FLAGS)
