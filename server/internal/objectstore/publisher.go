// Package objectstore publishes the all-rates document to an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"fmt"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"

	"dobotore/server/api"
	"dobotore/server/internal/answerrate"
	"dobotore/server/internal/config"
)

// S3RatePublisher writes the body of GET /v1/rates to one object.
type S3RatePublisher struct {
	client      *s3.Client
	bucket, key string
}

// NewS3RatePublisher uses AWS unless settings names another endpoint.
func NewS3RatePublisher(settings config.S3) *S3RatePublisher {
	options := s3.Options{
		Region:      settings.Region,
		Credentials: credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		// Some S3-compatible servers reject the SDK's default checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if settings.Endpoint != "" {
		options.BaseEndpoint = aws.String(settings.Endpoint)
		options.UsePathStyle = true
	}
	return &S3RatePublisher{client: s3.New(options), bucket: settings.Bucket, key: settings.RatesKey}
}

// PublishRates replaces the object.
func (p *S3RatePublisher) PublishRates(ctx context.Context, rates []answerrate.Rate) error {
	document, err := api.MarshalRateList(rates)
	if err != nil {
		return err
	}
	_, err = p.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket:       aws.String(p.bucket),
		Key:          aws.String(p.key),
		Body:         bytes.NewReader(document),
		ContentType:  aws.String("application/json"),
		CacheControl: aws.String(api.RateListCacheControl),
	})
	if err != nil {
		return fmt.Errorf("publish rates: %w", err)
	}
	return nil
}
