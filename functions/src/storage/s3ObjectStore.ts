import {
  DeleteObjectsCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NoSuchKey,
  NotFound,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
} from '@aws-sdk/client-s3';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { z } from 'zod';
import {
  MAX_KEYS_PER_REQUEST,
  SIGNED_URL_LIFETIME_S,
  type ObjectStore,
} from './objectStore';

const SERVER_SIDE_ENCRYPTION = 'AES256';
const CONNECTION_TIMEOUT_MS = 5_000;
const SOCKET_TIMEOUT_MS = 30_000;

const listingSchema = z
  .array(
    z.object({ Key: z.string(), Size: z.number(), LastModified: z.date() }),
  )
  .default([]);

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3ObjectStore({
  endpoint,
  region,
  bucket,
  accessKeyId,
  secretAccessKey,
}: S3Config): ObjectStore {
  const client = new S3Client({
    endpoint,
    region,
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // The SDK's default CRC32 checksums are not accepted by every S3-compatible provider.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout: SOCKET_TIMEOUT_MS,
    },
  });

  return {
    async signUpload(key, { contentType, byteCount, sha256 }) {
      const checksum = Buffer.from(sha256, 'hex').toString('base64');
      // Content-Length is signed too, and the HTTP client sets it.
      const headers = {
        'content-type': contentType,
        'if-none-match': '*',
        'x-amz-checksum-sha256': checksum,
        'x-amz-server-side-encryption': SERVER_SIDE_ENCRYPTION,
      };
      const command = new PutObjectCommand({
        Bucket: bucket,
        Key: key,
        ContentType: contentType,
        ContentLength: byteCount,
        IfNoneMatch: '*',
        ChecksumSHA256: checksum,
        ServerSideEncryption: SERVER_SIDE_ENCRYPTION,
      });
      const url = await getSignedUrl(client, command, {
        expiresIn: SIGNED_URL_LIFETIME_S,
        signableHeaders: new Set(Object.keys(headers)),
        unhoistableHeaders: new Set(Object.keys(headers)),
      });
      return { url, headers };
    },

    signDownload: key =>
      getSignedUrl(client, new GetObjectCommand({ Bucket: bucket, Key: key }), {
        expiresIn: SIGNED_URL_LIFETIME_S,
      }),

    async putObject(key, body, contentType) {
      await client.send(
        new PutObjectCommand({
          Bucket: bucket,
          Key: key,
          Body: body,
          ContentType: contentType,
          ServerSideEncryption: SERVER_SIDE_ENCRYPTION,
        }),
      );
    },

    async getObject(key) {
      try {
        const { Body } = await client.send(
          new GetObjectCommand({ Bucket: bucket, Key: key }),
        );
        return Buffer.from((await Body?.transformToByteArray()) ?? []);
      } catch (error) {
        if (error instanceof NoSuchKey) {
          return null;
        }
        throw error;
      }
    },

    async hasObject(key) {
      try {
        await client.send(new HeadObjectCommand({ Bucket: bucket, Key: key }));
        return true;
      } catch (error) {
        if (error instanceof NotFound) {
          return false;
        }
        throw error;
      }
    },

    async *listObjects(prefix) {
      const pages = paginateListObjectsV2(
        { client, pageSize: MAX_KEYS_PER_REQUEST },
        { Bucket: bucket, Prefix: prefix },
      );
      for await (const page of pages) {
        yield listingSchema.parse(page.Contents).map(entry => ({
          key: entry.Key,
          byteCount: entry.Size,
          storedAtMs: entry.LastModified.getTime(),
        }));
      }
    },

    async deleteObjects(keys) {
      for (let start = 0; start < keys.length; start += MAX_KEYS_PER_REQUEST) {
        const objects = keys
          .slice(start, start + MAX_KEYS_PER_REQUEST)
          .map(key => ({ Key: key }));
        // S3 reports the failures of single keys in a response with status 200.
        const { Errors: [failure] = [] } = await client.send(
          new DeleteObjectsCommand({
            Bucket: bucket,
            Delete: { Objects: objects, Quiet: true },
          }),
        );
        if (failure) {
          throw new Error(
            `object ${failure.Key} was not deleted: ${failure.Code}`,
          );
        }
      }
    },
  };
}
