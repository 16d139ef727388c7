package database

import (
	"strconv"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"soako/internal/apperror"
)

const defaultPageSize = 30

// PageRequest holds the cursor and limit query parameters of a list.
type PageRequest struct {
	Cursor *string
	Limit  *int
}

// GetSize returns the number of rows requested.
func (p PageRequest) GetSize() int {
	if p.Limit == nil {
		return defaultPageSize
	}
	return *p.Limit
}

// Restrict limits query to the page and one more row, newest first by the table's sequence column.
func (p PageRequest) Restrict(query *gorm.DB) (*gorm.DB, error) {
	column := clause.Column{Table: clause.CurrentTable, Name: "sequence"}
	if p.Cursor != nil {
		sequence, err := strconv.ParseInt(*p.Cursor, 10, 64)
		if err != nil {
			return nil, apperror.NewInvalidField("cursor", "is not the nextCursor of an earlier page")
		}
		query = query.Where(clause.Lt{Column: column, Value: sequence})
	}
	return query.Order(clause.OrderByColumn{Column: column, Desc: true}).Limit(p.GetSize() + 1), nil
}

// FindPage returns a page of query, newest first by its table's sequence column, and the next page's cursor.
func FindPage[Row any](query *gorm.DB, page PageRequest, getSequence func(Row) int64) ([]Row, *string, error) {
	query, err := page.Restrict(query)
	if err != nil {
		return nil, nil, err
	}
	var rows []Row
	if err := query.Find(&rows).Error; err != nil {
		return nil, nil, err
	}
	size := page.GetSize()
	if len(rows) <= size {
		return rows, nil, nil
	}
	return rows[:size], new(strconv.FormatInt(getSequence(rows[size-1]), 10)), nil
}
