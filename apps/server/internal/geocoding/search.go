package geocoding

import (
	"cmp"
	"math"
	"slices"
	"strings"

	"soako/internal/geo"
	"soako/internal/mapdata"
)

const (
	resultLimit = 10
	// wordLimit bounds the work of one query. Later words are ignored.
	wordLimit = 8
)

// A result's cost is the sum of these, and the lowest cost ranks first.
const (
	prefixCost          = 0.3 // per word that is only the start of a word
	typoCost            = 2.5 // per edit
	areaWordCost        = 1.5 // per word that matches the area instead of the name
	ignoredWordCost     = 2.0 // per optional word that matches nothing
	untypedNameCost     = 1.0 // times the share of the name's letters that the query lacks
	alternativeNameCost = 0.2
	doubledDistanceCost = 0.15 // each time the distance doubles
)

// kindCosts ranks areas first, because people more often mean Osu than Osu Castle, and bus stops
// last, because many are named after where their buses go.
var kindCosts = map[mapdata.FeatureKind]float64{
	mapdata.FeatureArea:     0,
	mapdata.FeatureStreet:   1.5,
	mapdata.FeatureLandmark: 1.5,
	mapdata.FeatureBusStop:  1.9,
}

var accraCentre = geo.Point{Lat: 5.6037, Lng: -0.1870}

// fillerWords appear in spoken addresses ("opposite the Accra Mall") and rarely in names.
var fillerWords = []string{"near", "opposite", "behind", "at", "in", "the", "house", "no", "ghana"}

// nameMatch is how well the words of a query fit one name.
type nameMatch struct {
	cost float64
	// letterCount counts the letters of the words that matched the name itself.
	letterCount int
}

func (match nameMatch) isPossible() bool {
	return !math.IsInf(match.cost, 1)
}

type candidate struct {
	entryIndex int
	cost       float64
}

func (gazetteer *gazetteer) searchAddresses(query string, origin geo.Point) []Address {
	words := splitWords(query)
	words = words[:min(len(words), wordLimit)]
	candidates := gazetteer.listCandidates(words, origin)
	if len(words) > 1 {
		// The joined words let "la paz" find "Lapaz".
		candidates = append(candidates, gazetteer.listCandidates([]string{strings.Join(words, "")}, origin)...)
	}
	slices.SortFunc(candidates, func(a, b candidate) int {
		return cmp.Or(cmp.Compare(a.cost, b.cost), cmp.Compare(a.entryIndex, b.entryIndex))
	})

	results := make([]Address, 0, resultLimit)
	for _, candidate := range candidates {
		if result := gazetteer.entries[candidate.entryIndex].Address; !slices.Contains(results, result) {
			results = append(results, result)
		}
		if len(results) == resultLimit {
			break
		}
	}
	return results
}

func (gazetteer *gazetteer) listCandidates(words []string, origin geo.Point) []candidate {
	var candidates []candidate
	for nameIndex, match := range gazetteer.terms.matchNames(words) {
		if match.letterCount == 0 || !match.isPossible() {
			continue
		}
		name := gazetteer.terms.names[nameIndex]
		entry := &gazetteer.entries[name.entryIndex]
		cost := match.cost + kindCosts[entry.Kind] +
			untypedNameCost*max(0, 1-float64(match.letterCount)/float64(name.letterCount)) +
			doubledDistanceCost*math.Log2(1+geo.DistanceMeters(origin, entry.Point)/1000)
		if name.isAlternative {
			cost += alternativeNameCost
		}
		candidates = append(candidates, candidate{name.entryIndex, cost})
	}
	return candidates
}

// matchNames returns one match for every indexed name, or nil if none can match. The cost is
// infinite if a required word matches neither the name nor its area.
func (index *termIndex) matchNames(words []string) []nameMatch {
	matches := make([]nameMatch, len(index.names))
	wordMatches := make([]nameMatch, len(index.names))
	for _, word := range slices.Compact(slices.Sorted(slices.Values(words))) {
		missingWordCost := math.Inf(1)
		if containsDigit(word) || slices.Contains(fillerWords, word) {
			missingWordCost = ignoredWordCost
		}
		for nameIndex := range wordMatches {
			wordMatches[nameIndex] = nameMatch{cost: missingWordCost}
		}
		for term, cost := range index.matchTerms(word) {
			keepCheaperMatch(wordMatches, term.nameIndexes, nameMatch{cost, len(word)})
			keepCheaperMatch(wordMatches, term.areaIndexes, nameMatch{cost: cost + areaWordCost})
		}
		for nameIndex, wordMatch := range wordMatches {
			matches[nameIndex].cost += wordMatch.cost
			matches[nameIndex].letterCount += wordMatch.letterCount
		}
		if !slices.ContainsFunc(matches, nameMatch.isPossible) {
			return nil
		}
	}
	return matches
}

func keepCheaperMatch(matches []nameMatch, nameIndexes []int, match nameMatch) {
	for _, nameIndex := range nameIndexes {
		if match.cost < matches[nameIndex].cost {
			matches[nameIndex] = match
		}
	}
}
