package accounts

import (
	"github.com/google/uuid"

	"soako/internal/database"
)

// EraseUser revokes the user's sessions and leaves an anonymous row for the accounting records to refer to.
func (s *Service) EraseUser(tx *database.Tx, userID uuid.UUID) error {
	if err := s.revokeSessions(tx, "user_id = ?", userID); err != nil {
		return err
	}
	return tx.Exec(`
		UPDATE users SET name = 'Deleted user', email = NULL, phone = NULL, password_hash = NULL, lat = NULL, lng = NULL,
			erased_at = ?
		WHERE id = ?`, s.Clock.Now(), userID).Error
}
