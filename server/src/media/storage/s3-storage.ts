import { createReadStream } from "node:fs";
import type { Readable } from "node:stream";
import { paginateListObjectsV2, S3 } from "@aws-sdk/client-s3";
import { Upload } from "@aws-sdk/lib-storage";
import type { ServerConfig } from "../../config";
import type { MediaStorage } from "./types";

/** Returns undefined when the S3 configuration group is not set. */
export function createS3Storage(config: ServerConfig): MediaStorage | undefined {
	const { S3_BUCKET: Bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = config;
	if (!Bucket || !accessKeyId || !secretAccessKey) return undefined;
	const client = new S3({
		endpoint: config.S3_ENDPOINT,
		region: config.S3_REGION,
		credentials: { accessKeyId, secretAccessKey },
		forcePathStyle: true,
		// Several S3-compatible services reject the SDK's default trailing checksums.
		requestChecksumCalculation: "WHEN_REQUIRED",
		responseChecksumValidation: "WHEN_REQUIRED",
		// A paused video holds its connection, so the SDK's default pool of 50 would run out.
		requestHandler: { httpAgent: { maxSockets: Infinity }, httpsAgent: { maxSockets: Infinity } },
	});

	return {
		async writeObject(key, filePath) {
			await new Upload({ client, queueSize: 2, params: { Bucket, Key: key, Body: createReadStream(filePath) } }).done();
		},
		async readObject(key, range) {
			const { Body } = await client.getObject({
				Bucket,
				Key: key,
				Range: range && `bytes=${range.start}-${range.end}`,
			});
			return Body as Readable;
		},
		async deleteObjects(prefix) {
			for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix: `${prefix}/` })) {
				for (const { Key } of Contents) await client.deleteObject({ Bucket, Key });
			}
		},
	};
}
