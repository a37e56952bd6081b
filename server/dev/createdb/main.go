// Command createdb creates the database named in DATABASE_URL if it is missing.
package main

import (
	"context"
	"flag"
	"fmt"
	"os"

	"dobotore/server/dev/databaseadmin"
)

func main() {
	shouldDrop := flag.Bool("drop", false, "drop the database instead")
	flag.Parse()

	operation := databaseadmin.CreateDatabase
	if *shouldDrop {
		operation = databaseadmin.DropDatabase
	}
	if err := operation(context.Background(), os.Getenv("DATABASE_URL")); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}
