// Package integration tests the server commands as internal/app wires them. Each test has its own
// database on the PostgreSQL server in DATABASE_URL. The fixtures are in the support_*_test.go files.
package integration
