// Package slicex has the slice function that the standard library lacks.
package slicex

// Map converts every element. The result is never nil, so it encodes to JSON as a list.
func Map[Input, Output any](inputs []Input, convert func(Input) Output) []Output {
	outputs := make([]Output, len(inputs))
	for index, input := range inputs {
		outputs[index] = convert(input)
	}
	return outputs
}
