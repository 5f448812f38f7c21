import { execFile } from "node:child_process"
import { readFileSync } from "node:fs"
import { promisify } from "node:util"
import { uniq } from "es-toolkit"
import { z } from "zod"

type PhonePlatform = "ios" | "android"

const OUTPUT_DIRECTORY = ".cache/release"

const platformFilesSchema = z.object({ bundle: z.string(), assets: z.array(z.object({ path: z.string() })) })
const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.unknown()) })

/** Builds the release entry point as Hermes bytecode. */
export async function exportRelease(platforms: PhonePlatform[], extraArgs: string[] = []): Promise<void> {
	const platformArgs = platforms.flatMap((platform) => ["--platform", platform])
	await promisify(execFile)(
		"npx",
		["expo", "export", ...platformArgs, "--output-dir", OUTPUT_DIRECTORY, ...extraArgs],
		{
			env: { ...process.env, NODE_ENV: "production" },
		},
	)
}

/** The files of the last export. */
export function getReleasePaths(platform: PhonePlatform): { bundlePath: string; assetPaths: string[] } {
	const { fileMetadata } = metadataSchema.parse(
		JSON.parse(readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, "utf8")),
	)
	const { bundle, assets } = platformFilesSchema.parse(fileMetadata[platform])
	return {
		bundlePath: `${OUTPUT_DIRECTORY}/${bundle}`,
		assetPaths: uniq(assets.map((asset) => `${OUTPUT_DIRECTORY}/${asset.path}`)),
	}
}
