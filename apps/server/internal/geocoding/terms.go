package geocoding

import (
	"iter"
	"math/bits"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	oneTypoMinimumLength  = 4
	twoTyposMinimumLength = 8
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
			// Each letter that the term lacks takes one edit, which rules out most terms cheaply.
			if bits.OnesCount32(letterMask&^term.letterMask) > typoLimit {
				continue
			}
			if cost, isMatch := matchWord(word, term.text, typoLimit); isMatch && !yield(term, cost) {
				return
			}
		}
	}
}

func matchWord(word, text string, typoLimit int) (cost float64, isMatch bool) {
	switch {
	case text == word:
		return 0, true
	case strings.HasPrefix(text, word):
		return prefixCost, true
	case typoLimit == 0 || len(text) < len(word)-typoLimit:
		return 0, false
	}
	if len(text) <= len(word)+typoLimit {
		if typoCount := edlib.OSADamerauLevenshteinDistance(word, text); typoCount <= typoLimit {
			return float64(typoCount) * typoCost, true
		}
	}
	// An unfinished word may hold one typo, but not in its first letter: too much would match.
	isPrefixWithTypo := len(text) > len(word) && len(word) > oneTypoMinimumLength && text[0] == word[0] &&
		edlib.OSADamerauLevenshteinDistance(word, text[:len(word)]) == 1
	return prefixCost + typoCost, isPrefixWithTypo
}

// getTypoLimit allows no typo in a word with a digit, because Community 11 is not Community 12.
func getTypoLimit(word string) int {
	switch {
	case len(word) < oneTypoMinimumLength || containsDigit(word):
		return 0
	case len(word) < twoTyposMinimumLength:
		return 1
	default:
		return 2
	}
}

func containsDigit(word string) bool {
	return strings.ContainsAny(word, "0123456789")
}

// calculateLetterMask sets one of 32 bits for each character, and a different one for each of a to z.
func calculateLetterMask(word string) uint32 {
	var mask uint32
	for _, character := range word {
		mask |= 1 << (character % 32)
	}
	return mask
}
