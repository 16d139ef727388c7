package accountdeletion

// Rule says what happens to a table's rows when the user @userID is deleted.
type Rule struct {
	Table string
	// Statement is empty when the rows stay unchanged.
	Statement string
}

const userBookingIDs = `(SELECT id FROM bookings WHERE customer_id = @userID OR driver_id = @userID)`

// Rules run in order. Every table that refers to users or drivers needs one, which a test enforces.
// The users row and the sessions are erased by package accounts afterwards.
var Rules = []Rule{
	// The other side's photos show the user's home too.
	{"photos", `
		UPDATE photos SET owner_id = NULL WHERE owner_id = @userID OR url IN (
			SELECT proof_photo_url FROM bookings WHERE customer_id = @userID
			UNION SELECT image_url FROM messages JOIN bookings ON bookings.id = booking_id
				WHERE customer_id = @userID AND sender_id = driver_id)`},
	// A whole chat goes, because the other side's messages can name the user.
	{"chats", `DELETE FROM chats WHERE booking_id IN ` + userBookingIDs},
	{"messages", `DELETE FROM messages WHERE sender_id = @userID`},
	{"read_markers", `DELETE FROM read_markers WHERE user_id = @userID`},
	{"tracking_states", `DELETE FROM tracking_states WHERE booking_id IN ` + userBookingIDs},
	{"notifications", `DELETE FROM notifications WHERE user_id = @userID`},
	{"notifications", `
		DELETE FROM notifications WHERE type = 'message_received' AND booking_id IN (
			SELECT id FROM bookings WHERE customer_id = @userID OR @userID = ANY (offered_driver_ids))`},
	{"notification_settings", `DELETE FROM notification_settings WHERE user_id = @userID`},

	{"bookings", `
		UPDATE bookings SET place_label = NULL, lat = NULL, lng = NULL, address_text = NULL, landmark = NULL,
			ghana_post_gps = NULL, house_photo_url = NULL, drop_lat = NULL, drop_lng = NULL, drop_address_text = NULL,
			photos = '{}', proof_photo_url = NULL, end_note = NULL, details = details - 'vehicleDescription' - 'goodsDescription'
		WHERE customer_id = @userID`},
	{"bookings", `
		UPDATE bookings SET proof_photo_url = NULL, end_note = NULL
		WHERE driver_id = @userID AND num_nonnulls(proof_photo_url, end_note) > 0`},
	{"reviews", `UPDATE reviews SET comment = NULL WHERE customer_id = @userID OR driver_id = @userID`},
	{"problem_reports", `UPDATE problem_reports SET note = NULL, photo_url = NULL, resolution_note = NULL WHERE customer_id = @userID`},
	{"subscriptions", `DELETE FROM subscriptions WHERE customer_id = @userID`},
	{"places", `DELETE FROM places WHERE user_id = @userID`},
	{"drivers", `
		UPDATE drivers SET verified = false, online = false, vehicle = '', number_plate = NULL, services = '{}',
			lat = NULL, lng = NULL, location_at = NULL
		WHERE user_id = @userID`},

	{"payments", `
		UPDATE payments SET phone = NULL, card_brand = NULL, card_last4 = NULL, next_action = NULL, should_save_card = false
		WHERE user_id = @userID`},
	{"saved_cards", `DELETE FROM saved_cards WHERE user_id = @userID`},
	{"idempotency_keys", `DELETE FROM idempotency_keys WHERE user_id = @userID`},
	{"password_reset_codes", `DELETE FROM password_reset_codes WHERE user_id = @userID`},

	// Accounting records, which hold no personal data.
	{Table: "wallets"},
	{Table: "wallet_txns"},
	{Table: "promo_redemptions"},
}
