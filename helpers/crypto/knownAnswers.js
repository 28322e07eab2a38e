// Inputs and answers of the encryption check, made by other programs. The key protects nothing.

/** FIPS 180-4's digest of "abc". */
export const SHA_256 = 'ungWv48Bz+pBQUDeXa4iI7ADYaOWF3qctBD/YfIAFa0=';

export const PLAINTEXT = 'known answer';

/** By RustCrypto, of the plaintext with a salt of zeros. */
export const ARGON2ID = 'Ef+akoEobL+j8yiZfRrEykGxAvvjFHdVJLGJFbDnnWg=';

/** By OpenSSL, of the plaintext with a key of zeros. */
export const AES_GCM = 'AAAAAAAAAAAAAAAA7MwuUjoOSw9pPbK2yNF29b1iJKltTGXBz6ofr5u5';

export const GNUPG_KEY = `-----BEGIN PGP PRIVATE KEY BLOCK-----

lFgEZ3SFgBYJKwYBBAHaRw8BAQdAFW8ywBPk3kJ9js1BoGxcX3jW7CzGlhnBnz04
QQFp3FUAAP0ThyM5QIkvWzis7MkPEUcxaAdCoIdJnoSbBBgYsWSrWAyhtBBFbmNy
eXB0aW9uIGNoZWNriJAEExYIADgWIQTZIKyrB4lo0QJZxDp1lGLJSbqxgwUCZ3SF
gAIbAwULCQgHAgYVCgkICwIEFgIDAQIeAQIXgAAKCRB1lGLJSbqxg/uQAP9yZQD9
j/asQ8RKxhZQ3HZI6VqR/tOl+Qku1npH5dEPfQEAhpkLcFbwP0fKizHs/oj8yMj9
PaojrZqys5Xc1NVmnQ6cXQRndIWAEgorBgEEAZdVAQUBAQdAPaILbHyrukaMSwlt
saP2XTHiKSglbujSI+Q4S1zk7DwDAQgHAAD/ZKyGYYFZNpiqmjPhk2hPwYOv0xz8
1bb2i5qYr2fjungTh4h4BBgWCAAgFiEE2SCsqweJaNECWcQ6dZRiyUm6sYMFAmd0
hYACGwwACgkQdZRiyUm6sYPSAwD7BShRQ1+4yZob9n6Kwg3B+jcpkonbIoqLbxbj
4d/BfbsBAOhQze7sDT/gzCQSjP/Rn+WNXp5i8S84jYO7f9HxpacL
=CCeI
-----END PGP PRIVATE KEY BLOCK-----`;

/** Signed, compressed and encrypted by GnuPG. Inside is GNUPG_TEXT as a MIME part, in ISO-8859-7 and base64. */
export const GNUPG_MESSAGE = `-----BEGIN PGP MESSAGE-----

hF4DmNKLQ2RFsVwSAQdAit3C0VruWuQxxULlMr68ISs2tIWpQEwTaxtqpEWNfXgw
m6+IW14PF+yKxF8YcelMeia3PVW4K7Z3Kf9ovP83n+CIGFBJbI7qvQiVWs1wud5G
0sBSAYzK2+HmnenYUkn6SU/yh7X7JA9CwKK4sOby71ei1SKgtxLlL8F0CSXZzFj+
EothpI94S8u8z9G+Rkos1G6I0CIuRc22cOMqsoxHAbaOpFrgirnmpDh5q0ldUyoO
UevEWS2h22u5z1J8N7D6PCEgGUAWBFxK8YAf4Th37l0D0jJy55ZtRlyQL0Zz93i6
N3PraA2OJ01oYdCRPGYpN708HVdpQScO1UGaJWblViyZ1Szhu/6XfJT76PiCB/VG
T1WpovOBJG1iWMp0bbuCdLNLqU0cS1vydLySU7vPOuVoGzH0wuUr41fa3E73zlmq
XL2+/ePtrbB8k8gxWECyvBxGme9wOJbxgITLYW+PgddqOvq3Lw==
=DF90
-----END PGP MESSAGE-----`;

export const GNUPG_TEXT = 'Καλημέρα';

/** The plaintext, encrypted by RNP to the same key, in the OCB packet that GnuPG writes from version 2.3. */
export const OCB_MESSAGE = `-----BEGIN PGP MESSAGE-----

wV4DmNKLQ2RFsVwSAQdAeDf3RYVvFL4wqMmLRrQ0AvnGOFGPUP+GpHkQAOk+W3cwWbwxCLem5QCz
9sfGJ5/6nR3eYF4pVNJCr/3ot9X3ueIfCMUFIsyN98mT4RkXkSgv1EcBCQIMI9Q/fcPzsOa2rpaA
59E9EahPywEHt0bWIfnjnHzSduBJXxPaGjNUrab6Y1X3PcZG0YObfJp3cRpz2gjetTzo9IDdyw==
=qHo0
-----END PGP MESSAGE-----`;
