create table migrations (
  name text primary key, applied_at timestamptz not null default now());
create unlogged table rate_limits (
    key text primary key, points integer not null default 0, expire bigint);
create table users (
        id uuid primary key default gen_random_uuid(),
        email text not null unique,
        full_unlocked boolean not null default false,
        unlocked_at timestamptz);
      create table devices (
        id uuid primary key default gen_random_uuid(),
        user_id uuid not null references users on delete cascade,
        platform_label text not null,
        last_seen timestamptz not null default now(),
        token_hash text not null unique);
      create index on devices (user_id);
      create table sign_in_codes (
        id integer primary key generated always as identity,
        interaction text not null,
        email text not null,
        code_hash text not null,
        tries_left integer not null,
        sent_at timestamptz not null);
      create index on sign_in_codes (interaction);
      create index on sign_in_codes (email);
      create table oauth_records (
        model text not null,
        id text not null,
        payload jsonb not null,
        expires_at timestamptz not null,
        primary key (model, id));
      create index on oauth_records (expires_at);;
create table purchases (
        id text primary key,
        user_id uuid not null references users on delete cascade,
        verified_at timestamptz not null default now());
      create index on purchases (user_id);
create table s63_hw_ids (
        hw_id text primary key,
        user_id uuid references users on delete set null,
        issued_at timestamptz not null default now());
      create index on s63_hw_ids (user_id);
create table voyages (
        secret_hash text primary key,
        session jsonb not null,
        seen_at timestamptz not null);
      create index on voyages (seen_at);
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('core/rate-limits', '2027-01-06T12:40:42.653+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('accounts/tables', '2027-01-06T12:40:42.653+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('entitlements/purchases', '2027-01-06T12:40:42.653+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('s63/register', '2027-01-06T12:40:42.653+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('simulation/voyages', '2027-01-06T12:40:42.653+00:00');
INSERT INTO rate_limits (key, points, expire) OVERRIDING SYSTEM VALUE VALUES ('test:caller', 3, 1);
INSERT INTO users (id, email, full_unlocked, unlocked_at) OVERRIDING SYSTEM VALUE VALUES ('b63c3201-6d9e-4328-a645-f592c7f8f4fd', 'sailor@fairlead.localhost', 'true', '2027-01-06T12:40:43.983+00:00');
INSERT INTO devices (id, user_id, platform_label, last_seen, token_hash) OVERRIDING SYSTEM VALUE VALUES ('efe26d4a-18cd-4b06-aa0a-b7c6258f8053', 'b63c3201-6d9e-4328-a645-f592c7f8f4fd', 'Command line', '2027-01-06T12:40:43.864+00:00', 'e93014896d7e4ebf6d72aeb10d5d0936175bf04140bd35295601cc5c71a202e7');
INSERT INTO sign_in_codes (id, interaction, email, code_hash, tries_left, sent_at) OVERRIDING SYSTEM VALUE VALUES (1, 'test-interaction', 'crew@fairlead.test', '0ffb355b78295f77d0552d4a689e8f9cce11359c37d70a7e2b0e3f07949e6236', 5, '2027-01-06T12:40:44.346+00:00');
INSERT INTO oauth_records (model, id, payload, expires_at) OVERRIDING SYSTEM VALUE VALUES ('Grant', 'test-grant', '{"accountId":"b63c3201-6d9e-4328-a645-f592c7f8f4fd"}', '2027-01-06T13:40:44.365+00:00');
INSERT INTO purchases (id, user_id, verified_at) OVERRIDING SYSTEM VALUE VALUES ('play:66313af7ef38b189116b8c3244aaadaaeb8e8c9e41e1ed42f3ab8d5b7c7c948e', 'b63c3201-6d9e-4328-a645-f592c7f8f4fd', '2027-01-06T12:40:43.983+00:00');
INSERT INTO s63_hw_ids (hw_id, user_id, issued_at) OVERRIDING SYSTEM VALUE VALUES ('ABCDE', 'b63c3201-6d9e-4328-a645-f592c7f8f4fd', '2027-01-06T12:40:44.189+00:00');
INSERT INTO voyages (secret_hash, session, seen_at) OVERRIDING SYSTEM VALUE VALUES ('98fb7b8cba872e3eb11cc5c0c1fea9fe83fc4bfcb17a6b140c27274797cb2717', '{"lat":46,"lon":-9.2,"helm":{"by":"wind","deg":90},"state":"running","timeMs":1799239248585,"modelId":"test","polarId":"6f1c0a52-3d1e-4b7a-9c01-5a1e00000001","runTimeMs":1799193600000,"headingDeg":126.86989764584402,"speedFactor":1}', '2027-01-06T12:40:48.934+00:00');
select setval('sign_in_codes_id_seq', 1);
