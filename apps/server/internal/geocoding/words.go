package geocoding

import (
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// letterReplacer spells the letters of Ghana's languages as an English keyboard does, and joins
// the parts of a word with an apostrophe.
var letterReplacer = strings.NewReplacer(
	"ɛ", "e", "ε", "e", "ɔ", "o", "ŋ", "ng", "ɖ", "d", "ƒ", "f", "ɣ", "g", "ʋ", "v",
	"'", "", "’", "",
)

// abbreviations lists only those that are not a prefix of their word, since prefixes match anyway.
var abbreviations = map[string]string{"rd": "road", "jct": "junction", "jn": "junction", "ln": "lane"}

// splitWords returns the lower-case words of text without accents. Everything other than a letter
// or a digit separates words, so no character has a special meaning in a query.
func splitWords(text string) []string {
	withoutAccents := strings.Map(func(character rune) rune {
		if unicode.Is(unicode.Mn, character) {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFKD.String(text))
	words := strings.FieldsFunc(letterReplacer.Replace(withoutAccents), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	for index, word := range words {
		if expansion, isAbbreviation := abbreviations[word]; isAbbreviation {
			words[index] = expansion
		}
	}
	return words
}
