-- +goose Up

-- `soako import-map` replaces road_segments and map_features and adds a row here, in one
-- transaction. Replicas reload their in-memory copies when the highest id changes.
CREATE TABLE map_imports (
    id          bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    file_name   text        NOT NULL,
    imported_at timestamptz NOT NULL DEFAULT now()
);

-- A road between two junctions. Junctions are numbered from 0 without gaps, and a one-way segment
-- runs from from_node to to_node. geometry is an encoded polyline of precision 7.
CREATE TABLE road_segments (
    id         integer PRIMARY KEY,
    from_node  integer NOT NULL CHECK (from_node >= 0),
    to_node    integer NOT NULL CHECK (to_node >= 0),
    class      text    NOT NULL CHECK (class IN (
        'motorway', 'trunk', 'primary', 'secondary', 'tertiary', 'unclassified', 'residential', 'service'
    )),
    is_one_way boolean NOT NULL,
    geometry   text    NOT NULL CHECK (geometry <> '')
);

-- A searchable name. geometry is an encoded polyline of precision 7: a line for a street and one
-- point for every other kind.
CREATE TABLE map_features (
    id                integer PRIMARY KEY,
    name              text NOT NULL CHECK (name <> ''),
    alternative_names text NOT NULL,
    kind              text NOT NULL CHECK (kind IN ('area', 'street', 'landmark', 'bus_stop')),
    geometry          text NOT NULL CHECK (geometry <> '')
);

-- +goose Down
DROP TABLE map_features, road_segments, map_imports;
