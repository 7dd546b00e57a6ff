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
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('core/rate-limits', '2027-01-06T10:06:40.497+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('accounts/tables', '2027-01-06T10:06:40.497+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('entitlements/purchases', '2027-01-06T10:06:40.497+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('s63/register', '2027-01-06T10:06:40.497+00:00');
INSERT INTO migrations (name, applied_at) OVERRIDING SYSTEM VALUE VALUES ('simulation/voyages', '2027-01-06T10:06:40.497+00:00');
INSERT INTO rate_limits (key, points, expire) OVERRIDING SYSTEM VALUE VALUES ('test:caller', 3, 1);
INSERT INTO users (id, email, full_unlocked, unlocked_at) OVERRIDING SYSTEM VALUE VALUES ('83fbed3a-b8e1-49aa-8109-3f3174cf6ebf', 'sailor@fairlead.localhost', 'true', '2027-01-06T10:06:40.745+00:00');
INSERT INTO devices (id, user_id, platform_label, last_seen, token_hash) OVERRIDING SYSTEM VALUE VALUES ('7d2e48e2-035d-4214-a54a-68425308c0dc', '83fbed3a-b8e1-49aa-8109-3f3174cf6ebf', 'Command line', '2027-01-06T10:06:40.703+00:00', '30d3478efd885c6c12136a10dc175db6c3d9c204fcaffa66f7e91ca62cafa85d');
INSERT INTO sign_in_codes (id, interaction, email, code_hash, tries_left, sent_at) OVERRIDING SYSTEM VALUE VALUES (1, 'test-interaction', 'crew@fairlead.test', '65bc6c7fc651aaf90ba0a149528df3bfd3e5712ba350c98969933fe84daafb8a', 5, '2027-01-06T10:06:40.928+00:00');
INSERT INTO oauth_records (model, id, payload, expires_at) OVERRIDING SYSTEM VALUE VALUES ('Grant', 'test-grant', '{"accountId":"83fbed3a-b8e1-49aa-8109-3f3174cf6ebf"}', '2027-01-06T11:06:40.94+00:00');
INSERT INTO purchases (id, user_id, verified_at) OVERRIDING SYSTEM VALUE VALUES ('play:66313af7ef38b189116b8c3244aaadaaeb8e8c9e41e1ed42f3ab8d5b7c7c948e', '83fbed3a-b8e1-49aa-8109-3f3174cf6ebf', '2027-01-06T10:06:40.745+00:00');
INSERT INTO s63_hw_ids (hw_id, user_id, issued_at) OVERRIDING SYSTEM VALUE VALUES ('ABCDE', '83fbed3a-b8e1-49aa-8109-3f3174cf6ebf', '2027-01-06T10:06:40.857+00:00');
INSERT INTO voyages (secret_hash, session, seen_at) OVERRIDING SYSTEM VALUE VALUES ('c0791ab5efaa0b9faa07209db93585771f4a2b5679cb4434804b1182a1a7c598', '{"lat":46,"lon":-9.2,"helm":{"by":"wind","deg":90},"state":"running","timeMs":1799230005036,"modelId":"test","polarId":"6f1c0a52-3d1e-4b7a-9c01-5a1e00000001","runTimeMs":1799193600000,"headingDeg":126.86989764584402,"speedFactor":1}', '2027-01-06T10:06:45.435+00:00');
select setval('sign_in_codes_id_seq', 1);
