CREATE TABLE loyalty_cards (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  owner_id uuid NOT NULL,
  store short_name NOT NULL,
  code text NOT NULL CHECK (code <> ''),
  format text NOT NULL CHECK (
    format IN (
      'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'code93', 'itf14', 'codabar',
      'qr', 'aztec', 'datamatrix', 'pdf417'
    )
  ),
  colour hex_colour NOT NULL,
  shared boolean NOT NULL,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, owner_id) REFERENCES members
);

CREATE TABLE parcels (
  household_id uuid NOT NULL,
  id uuid NOT NULL,
  carrier short_name NOT NULL,
  tracking_no short_name NOT NULL,
  label short_name NOT NULL,
  created_by uuid NOT NULL,
  created_at timestamptz NOT NULL,
  status text NOT NULL CHECK (status IN ('registered', 'in_transit', 'out_for_delivery', 'delivered', 'exception')),
  ready_to_collect boolean NOT NULL CHECK (NOT ready_to_collect OR status = 'out_for_delivery'),
  status_at timestamptz NOT NULL,
  status_by uuid,
  reported_stage text,
  events jsonb NOT NULL,
  last_checked_at timestamptz,
  next_check_at timestamptz,
  PRIMARY KEY (household_id, id),
  FOREIGN KEY (household_id, created_by) REFERENCES members,
  FOREIGN KEY (household_id, status_by) REFERENCES members
);
CREATE INDEX ON parcels (next_check_at) WHERE next_check_at IS NOT NULL;
