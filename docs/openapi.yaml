openapi: 3.1.0
info:
  title: Shelfroute CRM API
  version: 1.0.0
  description: |
    A CRM implements these endpoints, and Shelfroute calls them hourly. The address must be public
    and use HTTPS, and redirects are not followed. A response must arrive within 30 s and be at
    most 10 MB. Money is an integer of hundredths.
servers:
  - url: https://crm.example.com/shelfroute
security:
  - token: []
paths:
  /products:
    get:
      operationId: listProducts
      summary: List all products
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Product' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Failure' }
  /outlets:
    get:
      operationId: listOutlets
      summary: List all outlets
      parameters:
        - $ref: '#/components/parameters/Limit'
        - $ref: '#/components/parameters/Cursor'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Outlet' } }
                  next_cursor: { $ref: '#/components/schemas/NextCursor' }
        default: { $ref: '#/components/responses/Failure' }
  /orders:
    post:
      operationId: receiveOrders
      summary: Receive approved orders
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [batch_id, items]
              properties:
                batch_id: { type: string }
                items: { type: array, maxItems: 200, items: { $ref: '#/components/schemas/Order' } }
      responses:
        '200': { $ref: '#/components/responses/Receipt' }
        '422': { $ref: '#/components/responses/BatchRejected' }
        default: { $ref: '#/components/responses/Failure' }
  /visits:
    post:
      operationId: receiveVisits
      summary: Receive approved visits
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [batch_id, items]
              properties:
                batch_id: { type: string }
                items: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/Visit' } }
      responses:
        '200': { $ref: '#/components/responses/Receipt' }
        '422': { $ref: '#/components/responses/BatchRejected' }
        default: { $ref: '#/components/responses/Failure' }
components:
  securitySchemes:
    token: { type: http, scheme: bearer }
  parameters:
    Limit:
      name: limit
      in: query
      required: true
      description: The preferred page size. A page may be smaller, or empty.
      schema: { type: integer, examples: [1000] }
    Cursor:
      name: cursor
      in: query
      description: The `next_cursor` of the previous page; absent for the first page.
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: |
        Equals `batch_id`. An unconfirmed batch is sent again, possibly days later, with the same
        key and the same records: store nothing, and repeat the first receipt. Compare keys, not
        bodies, because an outlet or product may have been edited meanwhile. A rejected record
        that an admin retries arrives in a new batch, with the same `id`.
      schema: { type: string }
  responses:
    Receipt:
      description: Every record that is not in `rejected` is stored, and is never sent again.
      content:
        application/json:
          schema:
            type: object
            required: [rejected]
            properties:
              rejected:
                type: array
                items:
                  type: object
                  required: [id, reason]
                  properties:
                    id: { type: string, description: The id of a record in this batch. }
                    reason: { type: string, description: Shown to the admin. }
    BatchRejected:
      description: No record was stored, and each waits for the admin's Retry. 400 and 413 mean the same.
    Failure:
      description: |
        408, 409, 429 and 5xx are retried twice. Any other status ends the run. A batch stays
        unconfirmed, and the next run sends it again.
      headers:
        Retry-After:
          description: Seconds or an HTTP date. A wait over 30 s is left to the next run.
          schema: { type: string }
  schemas:
    NextCursor:
      type: [string, 'null']
      description: Null, absent or empty on the last page. A repeated cursor fails the import.
    Product:
      type: object
      description: An absent field keeps its stored value. A new product needs a name.
      required: [external_code]
      properties:
        external_code: { type: string, maxLength: 300 }
        name: { type: string, minLength: 1, maxLength: 300 }
        sku: { type: string, maxLength: 300 }
        barcode: { type: string, maxLength: 80 }
        price_cents: { type: [integer, 'null'], minimum: 0, maximum: 999999999999 }
        unit: { type: string, maxLength: 40 }
        active: { type: boolean, description: A product that is no longer listed stays active. }
    Outlet:
      type: object
      description: An absent field keeps its stored value. A new outlet needs a name or an address.
      required: [external_code]
      properties:
        external_code: { type: string, maxLength: 300 }
        name: { type: string, minLength: 1, maxLength: 300 }
        type: { enum: [shop, kiosk, supermarket, pharmacy, other] }
        address: { type: string, maxLength: 300 }
        lat: { type: [number, 'null'], minimum: -90, maximum: 90 }
        lon: { type: [number, 'null'], minimum: -180, maximum: 180 }
        region: { type: string, description: A region from the panel's Settings. }
        contact_name: { type: [string, 'null'], maxLength: 300 }
        notes: { type: string, maxLength: 2000 }
        legal_name: { type: [string, 'null'], maxLength: 300 }
        tax_number: { type: [string, 'null'], maxLength: 300 }
        tax_registration_code: { type: [string, 'null'], maxLength: 300 }
    Parties:
      type: object
      properties:
        outlet:
          type: object
          properties:
            id: { type: string }
            external_code:
              { type: [string, 'null'], description: Null for an outlet added in Shelfroute. }
            name: { type: string }
            address: { type: string }
            legal_name: { type: [string, 'null'] }
            tax_number: { type: [string, 'null'] }
            tax_registration_code: { type: [string, 'null'] }
        worker:
          type: object
          properties:
            id: { type: string }
            name: { type: string }
            email: { type: [string, 'null'] }
        region: { type: string }
    Line:
      type: object
      properties:
        product_id: { type: string }
        external_code: { type: [string, 'null'] }
        sku: { type: string }
        name: { type: string }
        unit: { type: string }
        quantity: { type: integer, minimum: 0, maximum: 99999 }
    Order:
      allOf:
        - $ref: '#/components/schemas/Parties'
        - type: object
          properties:
            id: { type: string }
            number: { type: string, pattern: '^\d{1,11}$', description: Allocated once. }
            visit_id: { type: string }
            ordered_at:
              type: string
              format: date-time
              description: The start of the visit, or its arrival if the phone's clock was wrong.
            currency: { type: string, description: ISO 4217. }
            total_cents: { type: integer }
            lines:
              type: array
              items:
                allOf:
                  - $ref: '#/components/schemas/Line'
                  - type: object
                    properties:
                      unit_price_cents: { type: integer }
                      total_cents: { type: integer }
    Visit:
      allOf:
        - $ref: '#/components/schemas/Parties'
        - type: object
          properties:
            id: { type: string }
            task_id: { type: string }
            is_unplanned: { type: boolean }
            outcome: { enum: [completed, not_possible] }
            not_possible_reason: { enum: [closed, refused_entry, moved, other, null] }
            not_possible_comment: { type: string }
            started_at: { type: string, format: date-time, description: By the phone's clock. }
            finished_at: { type: string, format: date-time, description: By the phone's clock. }
            received_at: { type: string, format: date-time }
            start_lat: { type: [number, 'null'] }
            start_lon: { type: [number, 'null'] }
            distance_to_outlet_m: { type: [number, 'null'] }
            review_flags: { type: array, items: { type: string, examples: [far_from_outlet] } }
            media_count: { type: integer }
            template:
              type: [object, 'null']
              properties:
                template_id: { type: string }
                version: { type: integer }
                title: { type: string }
            answers:
              type: array
              items:
                type: object
                properties:
                  question_id: { type: string }
                  label: { type: string }
                  type: { enum: [text, number, yes_no, single_choice, multi_choice, photo] }
                  value:
                    type: [string, number, boolean, array]
                    items: { type: string }
                    description: An array holds the chosen options, or the ids of the photos.
            stock_counts: { type: array, items: { $ref: '#/components/schemas/Line' } }
