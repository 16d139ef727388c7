package media

import (
	"context"
	"fmt"

	"gocloud.dev/blob"
	"gocloud.dev/blob/fileblob"
	_ "gocloud.dev/blob/s3blob" // Registers the s3:// scheme.

	"soako/internal/config"
)

// OpenBucket opens the S3 bucket if one is configured, and otherwise the directory, which it creates.
func OpenBucket(ctx context.Context, settings config.Media) (*blob.Bucket, error) {
	if settings.BucketURL != "" {
		bucket, err := blob.OpenBucket(ctx, settings.BucketURL)
		if err != nil {
			return nil, fmt.Errorf("MEDIA_BUCKET_URL: %w", err)
		}
		return bucket, nil
	}
	bucket, err := fileblob.OpenBucket(settings.Directory, &fileblob.Options{
		CreateDir:   true,
		DirFileMode: 0o700,
		Metadata:    fileblob.MetadataDontWrite,
		// The system's temporary directory may be on another file system, where a rename fails.
		NoTempDir: true,
	})
	if err != nil {
		return nil, fmt.Errorf("MEDIA_DIRECTORY: %w", err)
	}
	return bucket, nil
}
