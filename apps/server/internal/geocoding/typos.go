package geocoding

import (
	"math/bits"
	"strings"

	"github.com/hbollon/go-edlib"
)

const (
	oneTypoMinimumLength  = 4
	twoTyposMinimumLength = 8
)

// matchWord returns the cost of reading the typed word as text.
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
		if typoCount := countTypos(word, text, typoLimit); typoCount <= typoLimit {
			return float64(typoCount) * typoCost, true
		}
	}
	// An unfinished word may hold one typo, but not in its first letter: too much would match.
	isPrefixWithTypo := len(text) > len(word) && len(word) > oneTypoMinimumLength && text[0] == word[0] &&
		countTypos(word, text[:len(word)], 1) == 1
	return prefixCost + typoCost, isPrefixWithTypo
}

// countTypos returns the edit distance between a and b, or any number above limit if it exceeds that.
func countTypos(a, b string, limit int) int {
	maskA, maskB := calculateLetterMask(a), calculateLetterMask(b)
	if lowerBound := max(countMissingLetters(maskA, maskB), countMissingLetters(maskB, maskA)); lowerBound > limit {
		return lowerBound
	}
	return edlib.OSADamerauLevenshteinDistance(a, b)
}

// countMissingLetters counts the letters of one word that another lacks. Each takes an edit, so
// the count rules out most terms without computing an edit distance.
func countMissingLetters(letterMask, otherLetterMask uint32) int {
	return bits.OnesCount32(letterMask &^ otherLetterMask)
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
