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
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('core/rate-limits', '2027-01-06T12:48:00.887+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('accounts/tables', '2027-01-06T12:48:00.887+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('entitlements/purchases', '2027-01-06T12:48:00.887+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('s63/register', '2027-01-06T12:48:00.887+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('simulation/voyages', '2027-01-06T12:48:00.887+00:00');
INSERT INTO rate_limits (key, points, expire) OVERRIDING SYSTEM VALUE VALUES ('test:caller', 3, 1);
INSERT INTO users (id, email, full_unlocked, unlocked_at) OVERRIDING SYSTEM VALUE VALUES ('be9b7728-b61f-4ab4-a61c-6b1be7ead47e', 'sailor@fairlead.localhost', 'true', '2027-01-06T12:48:01.663+00:00');
INSERT INTO devices (id, user_id, platform_label, last_seen, token_hash) OVERRIDING SYSTEM VALUE VALUES ('4027965d-722a-420a-ac5e-4db013830ed5', 'be9b7728-b61f-4ab4-a61c-6b1be7ead47e', 'Command line', '2027-01-06T12:48:01.614+00:00', 'a11924421be6bb4c459fa319b4b6f40f024403cd2ad0212fdee807f7b49436a4');
INSERT INTO sign_in_codes (id, interaction, email, code_hash, tries_left, sent_at) OVERRIDING SYSTEM VALUE VALUES (1, 'test-interaction', 'crew@fairlead.test', 'f3a63e8180a138f4e25549b38894bd44a92ed0c5443c15ed413cbb216fe3ea00', 5, '2027-01-06T12:48:01.812+00:00');
INSERT INTO oauth_records (model, id, payload, expires_at) OVERRIDING SYSTEM VALUE VALUES ('Grant', 'test-grant', '{"accountId":"be9b7728-b61f-4ab4-a61c-6b1be7ead47e"}', '2027-01-06T13:48:01.841+00:00');
INSERT INTO purchases (id, user_id, verified_at) OVERRIDING SYSTEM VALUE VALUES ('play:66313af7ef38b189116b8c3244aaadaaeb8e8c9e41e1ed42f3ab8d5b7c7c948e', 'be9b7728-b61f-4ab4-a61c-6b1be7ead47e', '2027-01-06T12:48:01.663+00:00');
INSERT INTO s63_hw_ids (hw_id, user_id, issued_at) OVERRIDING SYSTEM VALUE VALUES ('ABCDE', 'be9b7728-b61f-4ab4-a61c-6b1be7ead47e', '2027-01-06T12:48:01.748+00:00');
INSERT INTO voyages (secret_hash, session, seen_at) OVERRIDING SYSTEM VALUE VALUES ('e7c09f3553a03b0ae777f0feb5501c512d5dbd966895eae9024223fc95ab1de1', '{"lat":46,"lon":-9.2,"helm":{"by":"wind","deg":90},"state":"running","timeMs":1799239684977,"modelId":"test","polarId":"6f1c0a52-3d1e-4b7a-9c01-5a1e00000001","runTimeMs":1799193600000,"headingDeg":126.86989764584402,"speedFactor":1}', '2027-01-06T12:48:05.144+00:00');
select setval('sign_in_codes_id_seq', 1);
