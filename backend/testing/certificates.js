import { execFileSync } from 'node:child_process';
import path from 'node:path';

/** Writes a self-signed certificate for 127.0.0.1, and returns the settings that name its files. */
export function createCertificate(directory, name) {
  const [certificateFile, keyFile] = ['crt', 'key'].map((extension) =>
    path.join(directory, `${name}.${extension}`),
  );
  const options =
    'req -x509 -newkey ed25519 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  const args = [...options.split(' '), '-out', certificateFile, '-keyout', keyFile];
  execFileSync('openssl', args, { stdio: 'pipe' });
  return { TLS_CERTIFICATE_FILE: certificateFile, TLS_KEY_FILE: keyFile };
}
