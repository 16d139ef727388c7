package simulator

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/png"
)

// drawProofPhoto returns a PNG of an emptied bin beside a gate.
func drawProofPhoto() ([]byte, error) {
	sky, wall, ground := color.RGBA{190, 220, 240, 255}, color.RGBA{232, 214, 180, 255}, color.RGBA{178, 120, 84, 255}
	gate, bin, lid := color.RGBA{44, 92, 160, 255}, color.RGBA{38, 128, 78, 255}, color.RGBA{26, 92, 56, 255}
	wheel := color.RGBA{36, 36, 40, 255}
	shapes := []struct {
		bounds image.Rectangle
		fill   color.Color
	}{
		{image.Rect(0, 0, 800, 160), sky}, {image.Rect(0, 160, 800, 460), wall}, {image.Rect(0, 460, 800, 600), ground},
		{image.Rect(70, 130, 216, 460), gate}, {image.Rect(224, 130, 370, 460), gate},
		{image.Rect(480, 310, 640, 520), bin}, {image.Rect(466, 284, 654, 314), lid},
		{image.Rect(470, 490, 500, 544), wheel}, {image.Rect(620, 490, 650, 544), wheel},
	}
	canvas := image.NewRGBA(image.Rect(0, 0, 800, 600))
	for _, shape := range shapes {
		draw.Draw(canvas, shape.bounds, image.NewUniform(shape.fill), image.Point{}, draw.Src)
	}
	var content bytes.Buffer
	err := png.Encode(&content, canvas)
	return content.Bytes(), err
}
