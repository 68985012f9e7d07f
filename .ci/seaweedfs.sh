# Sourced by .ci/run. `run_with_seaweedfs COMMAND...` installs SeaweedFS, starts its S3 server on
# loopback, runs COMMAND with the TEST_S3_* variables set, and removes the server again.
run_with_seaweedfs() (
  set -eu
  directory=$(mktemp -d)
  trap 'jobs -p | xargs -r kill -KILL; wait 2>/dev/null; rm -rf "$directory"' EXIT

  if ! command -v weed >/dev/null; then
    micromamba create --yes --quiet --prefix "$directory/conda" \
      --override-channels --channel conda-forge seaweedfs=4.18
    PATH="$directory/conda/bin:$PATH"
  fi

  export TEST_S3_ENDPOINT=http://127.0.0.1:8333
  export TEST_S3_REGION=us-east-1
  export TEST_S3_BUCKET=kerbline-test
  export TEST_S3_ACCESS_KEY_ID=test-access-key
  export TEST_S3_SECRET_ACCESS_KEY=test-secret-key
  cat >"$directory/identities.json" <<JSON
{"identities": [{"name": "test", "actions": ["Admin", "Read", "Write", "List"],
  "credentials": [{"accessKey": "$TEST_S3_ACCESS_KEY_ID", "secretKey": "$TEST_S3_SECRET_ACCESS_KEY"}]}]}
JSON

  # The default volume port, 8080, is the Firestore emulator's.
  WEED_S3_SSE_KEY=test-encryption-key weed server -dir="$directory" \
    -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
    -master.volumeSizeLimitMB=64 -volume.max=32 -volume.port=8334 \
    -filer.localSocket="$directory/filer.sock" -s3.localSocket="$directory/s3.sock" \
    -s3 -s3.config="$directory/identities.json" -s3.port.iceberg=0 >"$directory/weed.log" 2>&1 &

  if ! curl --silent --output /dev/null --retry 60 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT"; then
    cat "$directory/weed.log" >&2
    exit 1
  fi
  echo "s3.bucket.create -name $TEST_S3_BUCKET" | weed shell -master=127.0.0.1:9333 -filer=127.0.0.1:8888 >/dev/null

  "$@"
)
