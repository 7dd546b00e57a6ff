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
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('core/rate-limits', '2027-01-06T09:52:16.813+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('accounts/tables', '2027-01-06T09:52:16.813+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('entitlements/purchases', '2027-01-06T09:52:16.813+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('s63/register', '2027-01-06T09:52:16.813+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('simulation/voyages', '2027-01-06T09:52:16.813+00:00');
INSERT INTO rate_limits (key, points, expire) OVERRIDING SYSTEM VALUE VALUES ('test:caller', 3, 1);
INSERT INTO users (id, email, full_unlocked, unlocked_at) OVERRIDING SYSTEM VALUE VALUES ('b4f259a9-63e7-4c4b-bb81-ca86e843127a', 'sailor@fairlead.localhost', 'true', '2027-01-06T09:52:16.981+00:00');
INSERT INTO devices (id, user_id, platform_label, last_seen, token_hash) OVERRIDING SYSTEM VALUE VALUES ('99a6ada4-1ebf-489c-957b-e44924550e80', 'b4f259a9-63e7-4c4b-bb81-ca86e843127a', 'Command line', '2027-01-06T09:52:16.961+00:00', 'e899ade8dfe539cb1a4a6bf27fbadfa0a1342ec053164713f0ede4ad069f5085');
INSERT INTO sign_in_codes (id, interaction, email, code_hash, tries_left, sent_at) OVERRIDING SYSTEM VALUE VALUES (1, 'test-interaction', 'crew@fairlead.test', '9ffc13f5cb66dbb59f8a3dea977d1fcdea927ee5b73a324383b039de0fa4c4aa', 5, '2027-01-06T09:52:17.052+00:00');
INSERT INTO oauth_records (model, id, payload, expires_at) OVERRIDING SYSTEM VALUE VALUES ('Grant', 'test-grant', '{"accountId":"b4f259a9-63e7-4c4b-bb81-ca86e843127a"}', '2027-01-06T10:52:17.062+00:00');
INSERT INTO purchases (id, user_id, verified_at) OVERRIDING SYSTEM VALUE VALUES ('play:66313af7ef38b189116b8c3244aaadaaeb8e8c9e41e1ed42f3ab8d5b7c7c948e', 'b4f259a9-63e7-4c4b-bb81-ca86e843127a', '2027-01-06T09:52:16.981+00:00');
INSERT INTO s63_hw_ids (hw_id, user_id, issued_at) OVERRIDING SYSTEM VALUE VALUES ('ABCDE', 'b4f259a9-63e7-4c4b-bb81-ca86e843127a', '2027-01-06T09:52:17.029+00:00');
INSERT INTO voyages (secret_hash, session, seen_at) OVERRIDING SYSTEM VALUE VALUES ('ed98124cba885e311639b8dc8bd526f7c984238cddc83a597be87944d7ef1ca2', '{"lat":46,"lon":-9.2,"helm":{"by":"wind","deg":90},"state":"running","timeMs":1799229139952,"modelId":"test","polarId":"6f1c0a52-3d1e-4b7a-9c01-5a1e00000001","runTimeMs":1799193600000,"headingDeg":126.86989764584402,"speedFactor":1}', '2027-01-06T09:52:20.233+00:00');
select setval('sign_in_codes_id_seq', 1);
