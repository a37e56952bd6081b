package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// describeLoadError makes every cause name its variable. For a value that it cannot parse, the
// env package names only the struct field.
func describeLoadError(err error, settingsType reflect.Type) error {
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return err
	}
	var causes []error
	for _, cause := range aggregate.Errors {
		if parseError, isParseError := errors.AsType[env.ParseError](cause); isParseError {
			cause = fmt.Errorf("%s is invalid: %w", findVariableName(settingsType, parseError.Name), parseError.Err)
		}
		causes = append(causes, cause)
	}
	return errors.Join(causes...)
}

// findVariableName searches settingsType and its nested structs, and returns "" if none has fieldName.
func findVariableName(settingsType reflect.Type, fieldName string) string {
	for field := range settingsType.Fields() {
		if field.Name == fieldName {
			name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
			return name
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
