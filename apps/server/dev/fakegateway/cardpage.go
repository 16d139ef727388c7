package fakegateway

import (
	"context"
	_ "embed"
	"html/template"
	"net"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"soako/internal/money"
	"soako/internal/openapi"
	"soako/internal/payments"
)

const cardPagePath = "/dev/gateway/cards/"

//go:embed cardpage.html
var cardPageSource string

var cardPage = template.Must(template.New("card page").Parse(cardPageSource))

var last4ByBrand = map[string]string{"visa": "4242", "mastercard": "4444"}

// RegisterRoutes serves the card page. It is open to the local network, because a phone's browser loads it.
func (g *Gateway) RegisterRoutes(router gin.IRoutes) {
	router.Match([]string{http.MethodGet, http.MethodPost}, cardPagePath+":reference", g.serveCardPage)
}

// buildCardPageURL uses the address at which the current request reached the server, so the same device can open it.
func buildCardPageURL(ctx context.Context, reference uuid.UUID) string {
	page := url.URL{Scheme: "http", Host: "localhost", Path: cardPagePath + reference.String()}
	if address, ok := ctx.Value(http.LocalAddrContextKey).(net.Addr); ok {
		page.Host = address.String()
	}
	return page.String()
}

func (g *Gateway) serveCardPage(c *gin.Context) {
	reference := parseReference(c.Param("reference"))
	decision, brand := c.PostForm("decision"), c.PostForm("brand")

	g.mutex.Lock()
	defer g.mutex.Unlock()
	record, isKnown := g.charges[reference]
	if !isKnown || record.request.Method != payments.ChargeHostedCard {
		c.String(http.StatusNotFound, "This test payment does not exist.")
		return
	}
	if decision != "" && record.isWaitingFor(openapi.NextActionTypeRedirect) {
		g.decideCardCharge(record, decision, brand)
	}
	isOpen := record.isWaitingFor(openapi.NextActionTypeRedirect)
	if !isOpen && record.request.ReturnURL != nil {
		c.Redirect(http.StatusSeeOther, *record.request.ReturnURL)
		return
	}
	c.Header("Content-Type", "text/html; charset=utf-8")
	err := cardPage.Execute(c.Writer, map[string]any{
		"Amount": money.New(decimal.New(record.request.AmountMinor, -2)).Format(),
		"IsOpen": isOpen, "Status": record.result.Status,
	})
	if err != nil {
		_ = c.Error(err)
	}
}

func (g *Gateway) decideCardCharge(record *charge, decision, brand string) {
	last4, isKnownBrand := last4ByBrand[brand]
	if decision != "approve" || !isKnownBrand {
		g.scheduleFailure(record, 0, openapi.PaymentFailureCodeDeclined)
		return
	}
	g.scheduleSuccess(record, 0)
	record.result.Card = &payments.ChargeCard{
		Token: TokenPrefix + uuid.NewString(), Brand: brand, Last4: last4, ExpiryMonth: 12, ExpiryYear: 2035,
	}
}
