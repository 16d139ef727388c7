package mapimport

import (
	"context"
	"fmt"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"strings"

	"github.com/paulmach/osm"
	"github.com/paulmach/osm/osmpbf"
	"github.com/paulmach/osm/osmxml"
)

// scanObjects calls visit with each object of the file at path that has type Object.
func scanObjects[Object *osm.Node | *osm.Way | *osm.Relation](ctx context.Context, path string, visit func(Object)) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()

	scanner, err := newScanner[Object](ctx, file, filepath.Ext(path))
	if err != nil {
		return err
	}
	defer scanner.Close()

	for scanner.Scan() {
		if object, hasType := scanner.Object().(Object); hasType {
			visit(object)
		}
	}
	if err := scanner.Err(); err != nil {
		return fmt.Errorf("file is truncated or is not OpenStreetMap data: %w", err)
	}
	return nil
}

func newScanner[Object any](ctx context.Context, reader io.Reader, extension string) (osm.Scanner, error) {
	switch strings.ToLower(extension) {
	case ".osm":
		return osmxml.New(ctx, reader), nil
	case ".pbf":
		scanner := osmpbf.New(ctx, reader, runtime.GOMAXPROCS(0))
		scanner.SkipNodes, scanner.SkipWays, scanner.SkipRelations = true, true, true
		switch any(*new(Object)).(type) {
		case *osm.Node:
			scanner.SkipNodes = false
		case *osm.Way:
			scanner.SkipWays = false
		case *osm.Relation:
			scanner.SkipRelations = false
		}
		return scanner, nil
	default:
		return nil, fmt.Errorf("file extension %q is not supported, expected .osm.pbf or .osm", extension)
	}
}
