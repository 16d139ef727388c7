package geocoding

import (
	"iter"
	"strings"
)

// termIndex is an inverted index from words to the names that contain them.
type termIndex struct {
	names []indexedName
	terms []term
}

// indexedName is the name of an entry, or one of its alternative names.
type indexedName struct {
	entryIndex    int
	letterCount   int
	isAlternative bool
}

type term struct {
	text       string
	letterMask uint32
	// nameIndexes lists the names that contain the term, and areaIndexes those whose area does.
	nameIndexes, areaIndexes []int
}

func buildTermIndex(entries []entry) *termIndex {
	index := &termIndex{}
	termIndexes := map[string]int{}
	getTerm := func(text string) *term {
		if _, exists := termIndexes[text]; !exists {
			termIndexes[text] = len(index.terms)
			index.terms = append(index.terms, term{text: text, letterMask: calculateLetterMask(text)})
		}
		return &index.terms[termIndexes[text]]
	}
	for entryIndex, entry := range entries {
		areaWords := splitWords(entry.Area)
		for variantIndex, name := range append([]string{entry.Name}, strings.Split(entry.alternativeNames, ";")...) {
			words := splitWords(name)
			if len(words) == 0 {
				continue
			}
			// The joined words let "korlebu" find "Korle Bu".
			joinedWords := strings.Join(words, "")
			for _, word := range append(words, joinedWords) {
				term := getTerm(word)
				term.nameIndexes = append(term.nameIndexes, len(index.names))
			}
			for _, word := range areaWords {
				term := getTerm(word)
				term.areaIndexes = append(term.areaIndexes, len(index.names))
			}
			index.names = append(index.names, indexedName{entryIndex, len(joinedWords), variantIndex > 0})
		}
	}
	return index
}

// matchTerms yields each term that word can stand for, with the cost of that reading.
func (index *termIndex) matchTerms(word string) iter.Seq2[*term, float64] {
	typoLimit, letterMask := getTypoLimit(word), calculateLetterMask(word)
	return func(yield func(*term, float64) bool) {
		for termIndex := range index.terms {
			term := &index.terms[termIndex]
			if countMissingLetters(letterMask, term.letterMask) > typoLimit {
				continue
			}
			if cost, isMatch := matchWord(word, term.text, typoLimit); isMatch && !yield(term, cost) {
				return
			}
		}
	}
}
