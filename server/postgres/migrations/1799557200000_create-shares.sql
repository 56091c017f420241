-- Up Migration

CREATE TABLE shares (
  id uuid PRIMARY KEY,
  list_name text NOT NULL,
  invite_code text NOT NULL,
  invite_expires_at timestamptz NOT NULL,
  last_sequence bigint NOT NULL DEFAULT 0,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE members (
  id uuid PRIMARY KEY,
  shared_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  token_hash text NOT NULL,
  display_name text NOT NULL,
  is_owner boolean NOT NULL,
  notify boolean NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  UNIQUE (shared_id, token_hash)
);

CREATE TABLE changes (
  shared_id uuid NOT NULL REFERENCES shares ON DELETE CASCADE,
  sequence bigint NOT NULL,
  change_id text NOT NULL,
  -- Not a foreign key: a change outlives its author's membership.
  author_id uuid NOT NULL,
  -- Not jsonb, which rejects U+0000 and unpaired surrogates in strings.
  change json NOT NULL,
  PRIMARY KEY (shared_id, sequence),
  UNIQUE (change_id, shared_id)
);

-- Counts the members after locking the share's row, so that concurrent joins cannot pass max_members.
CREATE FUNCTION add_member(
  target_id uuid, expected_code text, new_id uuid, new_token_hash text, new_name text, new_notify boolean,
  max_members integer
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM shares WHERE id = target_id AND invite_code = expected_code FOR UPDATE;
  IF FOUND AND (SELECT count(*) FROM members WHERE shared_id = target_id) < max_members THEN
    INSERT INTO members (id, shared_id, token_hash, display_name, notify, is_owner)
    VALUES (new_id, target_id, new_token_hash, new_name, new_notify, false)
    ON CONFLICT (shared_id, token_hash) DO NOTHING;
  END IF;
END
$$;

CREATE FUNCTION publish_members_event() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify(
    'share_events',
    json_build_object('type', 'members', 'sharedId', coalesce(NEW.shared_id, OLD.shared_id))::text
  );
  RETURN NULL;
END
$$;

CREATE TRIGGER members_changed AFTER INSERT OR UPDATE OR DELETE ON members
  FOR EACH ROW EXECUTE FUNCTION publish_members_event();

-- Down Migration

DROP TABLE changes, members, shares;
DROP FUNCTION add_member, publish_members_event;
