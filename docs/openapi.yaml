openapi: 3.1.0
info:
  title: Tribise forecast backend
  version: 1.0.0
  description: |
    The six calls that the app makes. There is no login and no cookie, and a GET carries no
    identifier. backend.md has the trigger rule, the push payloads, and what the app tolerates.

paths:
  /models:
    get:
      summary: The models that cover a lake. The first free one is the default.
      parameters:
        [
          &lakeId {
            name: lakeId,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/LakeId' },
          },
        ]
      responses:
        '200':
          description: The models, in the order in which the app lists them.
          content:
            application/json:
              schema:
                {
                  type: array,
                  minItems: 1,
                  maxItems: 50,
                  items: { $ref: '#/components/schemas/ForecastModel' },
                }

  /forecast:
    get:
      summary: One model's hourly forecast for three days, or up to where the model ends.
      parameters: [*lakeId, { name: modelId, in: query, required: true, schema: { type: string } }]
      responses:
        '200':
          description: From the current hour on. Earlier hours are shown under older webcam pictures.
          content:
            application/json:
              schema:
                {
                  type: array,
                  minItems: 1,
                  maxItems: 2000,
                  items: { $ref: '#/components/schemas/ForecastPoint' },
                }
        '404': { description: The lake does not have this model. }

  /watertemp:
    get:
      summary: The latest water temperature.
      parameters: [*lakeId]
      responses:
        '200':
          description: The measurement.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WaterTemp' }
        '404': { description: The lake has no measurement. }

  /webcams:
    get:
      summary: A lake's webcams, each with its latest picture.
      parameters: [*lakeId]
      responses:
        '200':
          description: The webcams.
          content:
            application/json:
              schema: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Webcam' } }
        '404': { description: The lake has no webcams. }

  /alarms/{id}:
    parameters: [{ name: id, in: path, required: true, schema: { type: string, format: uuid } }]
    put:
      summary: Creates or replaces an alarm, and registers the push token. It may be repeated.
      parameters:
        - name: Accept-Language
          in: header
          description: The language for the notification. It may be ignored.
          schema: { enum: [de, fr, en] }
      requestBody: &alarm
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Alarm' }
      responses:
        '200':
          description: Saved. The reply tells the app when the alarm last rang.
          content:
            application/json:
              schema:
                type: object
                required: [lastFiredAt]
                properties:
                  lastFiredAt: { type: [string, 'null'], format: date-time }
        '204': { description: Saved. }
    delete:
      summary: Deletes an alarm. With an installation's last alarm, its push registration goes too.
      requestBody: *alarm
      responses:
        '204': { description: Deleted. }
        '404': { description: Unknown. The app takes this as deleted. }

webhooks:
  notification:
    post:
      summary: The custom data of a push notification, sent through APNs or FCM. It is optional.
      requestBody:
        content:
          application/json:
            schema:
              type: object
              properties:
                alarmId: { type: string, format: uuid }
                lakeId: { $ref: '#/components/schemas/LakeId' }
                firedAt: { type: string, format: date-time }

components:
  schemas:
    LakeId: { enum: [biel, neuchatel, murten] }

    ForecastModel:
      type: object
      required: [id, name, provider, resolutionKm, isFree, runTime]
      properties:
        id: { type: string }
        name: { type: string }
        provider: { type: string }
        resolutionKm: { type: number }
        isFree: { type: boolean }
        runTime: { type: string, format: date-time }

    ForecastPoint:
      type: object
      required: [lakeId, modelId, time, windKn, gustKn, dirDeg]
      properties:
        lakeId: { $ref: '#/components/schemas/LakeId' }
        modelId: { type: string }
        time: { type: string, format: date-time, description: The start of the hour. }
        windKn: { type: [number, 'null'], minimum: 0, maximum: 250 }
        gustKn: { type: [number, 'null'], minimum: 0, maximum: 250 }
        dirDeg:
          type: [number, 'null']
          minimum: 0
          maximum: 359
          description: Where the wind comes from.

    WaterTemp:
      type: object
      required: [lakeId, valueC, measuredAt, source]
      properties:
        lakeId: { $ref: '#/components/schemas/LakeId' }
        valueC: { type: number, minimum: -5, maximum: 45 }
        measuredAt: { type: string, format: date-time }
        source: { type: string }

    Webcam:
      type: object
      required: [id, lakeId, title, imageUrl, capturedAt]
      properties:
        id: { type: string }
        lakeId: { $ref: '#/components/schemas/LakeId' }
        title: { type: string }
        imageUrl: { type: string, format: uri, description: Requested exactly as given. }
        capturedAt: { type: [string, 'null'], format: date-time }

    Alarm:
      type: object
      additionalProperties: false
      required:
        [
          installId,
          pushToken,
          id,
          lakeId,
          minWindKn,
          maxGustKn,
          dirFrom,
          dirTo,
          startHour,
          endHour,
          weekdays,
          modelId,
          enabled,
          state,
          lastFiredAt,
        ]
      properties:
        installId: { type: string, format: uuid }
        pushToken: { type: string, description: The device's own APNs or FCM token. }
        id: { type: string, format: uuid }
        lakeId: { $ref: '#/components/schemas/LakeId' }
        minWindKn: { type: number, minimum: 1, maximum: 60 }
        maxGustKn: { type: [number, 'null'] }
        dirFrom: { type: [integer, 'null'], minimum: 0, maximum: 359 }
        dirTo: { type: [integer, 'null'], minimum: 0, maximum: 359 }
        startHour: { type: integer, minimum: 0, maximum: 23 }
        endHour: { type: integer, minimum: 1, maximum: 24 }
        weekdays: { type: array, minItems: 1, items: { type: integer, minimum: 1, maximum: 7 } }
        modelId: { type: string, description: A model's id or "consensus". }
        enabled: { type: boolean, description: False for an alarm that is off or paused. }
        state: { enum: [active, paused_permission, paused_pro, triggered_today] }
        lastFiredAt: { type: [string, 'null'], format: date-time }
