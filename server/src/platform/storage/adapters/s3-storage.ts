import { NoSuchKey, paginateListObjectsV2, S3 } from '@aws-sdk/client-s3';
import { SECOND_MS } from '@tele/contract/common';
import { ObjectNotFoundError, type ObjectStorage } from '../object-storage';

export interface S3Settings {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export function createS3Storage(settings: S3Settings): ObjectStorage {
  const { endpoint, region, bucket: Bucket, accessKeyId, secretAccessKey } = settings;
  const client = new S3({
    endpoint,
    region,
    // Without explicit credentials, the SDK would ask the cloud's metadata address.
    credentials: { accessKeyId, secretAccessKey },
    forcePathStyle: true,
    // Not every S3 host accepts the SDK's default CRC headers. The signature covers the body.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: { connectionTimeout: 5 * SECOND_MS, socketTimeout: 30 * SECOND_MS },
  });

  return {
    async putObject(Key, Body) {
      await client.putObject({ Bucket, Key, Body });
    },
    async getObject(Key, range) {
      const Range = range && `bytes=${range.offset}-${range.offset + range.length - 1}`;
      const { Body } = await client.getObject({ Bucket, Key, Range }).catch((error: unknown) => {
        throw error instanceof NoSuchKey ? new ObjectNotFoundError(Key) : error;
      });
      if (!Body) throw new Error(`The S3 response for ${Key} has no body`);
      const { buffer, byteOffset, byteLength } = await Body.transformToByteArray();
      return Buffer.from(buffer, byteOffset, byteLength);
    },
    async deleteObject(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    async *listKeys(Prefix) {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix })) {
        yield* Contents.flatMap(({ Key }) => Key ?? []);
      }
    },
  };
}
