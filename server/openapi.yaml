openapi: 3.0.3
info:
  title: Leemark API
  version: 1.0.0
paths:
  /alerts:
    get:
      operationId: listAlerts
      description: List the unexpired alerts that no push delivers to the requesting
        device.
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AlertList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /areas:
    get:
      operationId: searchAreas
      description: Up to 20 areas that match `query`, or without it the nearest to
        a position.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: query
        schema:
          type: string
          default: ''
          maxLength: 100
      tags:
      - areas
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AreaList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /areas/{id}:
    get:
      operationId: getArea
      description: One area.
      parameters:
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - areas
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Area'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /areas/nearest:
    get:
      operationId: getNearestArea
      description: The area nearest to a position, or 404 `not_covered`.
      parameters:
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - areas
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Area'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant:
    post:
      operationId: askAssistant
      description: 'Answers a question. Past the free tier''s limit: 429 with code=daily_limit_reached.'
      tags:
      - assistant
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuestionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Answer'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /assistant/usage:
    get:
      operationId: getAssistantUsage
      tags:
      - assistant
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantUsage'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/code:
    post:
      operationId: requestSignInCode
      description: Ignores the `Authorization` header, which may hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/device:
    post:
      operationId: createDeviceAccount
      description: Ignores the `Authorization` header, which may hold an expired token.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/refresh:
    post:
      operationId: refreshAccessToken
      description: Ignores the `Authorization` header, which may hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccessToken'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/sign-out:
    post:
      operationId: signOut
      description: Ignores the `Authorization` header, which may hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /auth/verify:
    post:
      operationId: verifySignInCode
      description: Ignores the `Authorization` header, which may hold an expired token.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CodeVerificationRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /billing/receipts:
    post:
      operationId: submitReceipt
      tags:
      - billing
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReceiptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks:
    get:
      operationId: listBlockedAnglers
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /blocks/{userId}:
    put:
      operationId: blockAngler
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: unblockAngler
      parameters:
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocks
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /catches/{catchId}/photos/{photoId}:
    get:
      operationId: downloadCatchPhoto
      parameters:
      - in: path
        name: catchId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: uploadCatchPhoto
      parameters:
      - in: path
        name: catchId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - catches
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /chart-tiles/{zoom}/{x}/{y}:
    get:
      operationId: getChartTile
      description: Depth bands, depth contours and seabed of a Web Mercator tile,
        from imported data.
      parameters:
      - in: path
        name: x
        schema:
          type: integer
        required: true
      - in: path
        name: y
        schema:
          type: integer
        required: true
      - in: path
        name: zoom
        schema:
          type: integer
        required: true
      tags:
      - chart-tiles
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ChartTile'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /coach:
    get:
      operationId: getCoachSuggestions
      description: The next windows, each with a spot, a species and a method. Requires
        tier=pro.
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: species
        schema:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 400
        description: The preferred species.
      tags:
      - coach
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CoachSuggestions'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /feed:
    get:
      operationId: getFeed
      parameters:
      - in: query
        name: cursor
        schema:
          type: integer
          maximum: 9007199254740992
          minimum: 1
          format: int64
      - in: query
        name: groupId
        schema:
          type: string
          format: uuid
        description: Omit it for the public feed.
      tags:
      - feed
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FeedPage'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /forecast:
    get:
      operationId: getForecast
      description: 'Hourly conditions and scores: days 1 and 2 on the free tier, 10
        days on Pro.'
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: days
        schema:
          type: integer
          minimum: 1
      - in: query
        name: fishesAtNight
        schema:
          type: boolean
          nullable: true
        description: Overrides the account's setting.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: spotId
        schema:
          type: string
          format: uuid
      - in: query
        name: stationId
        schema:
          type: string
          minLength: 1
          maxLength: 120
      - in: query
        name: style
        schema:
          enum:
          - shore
          - boat
          type: string
          minLength: 1
      tags:
      - forecast
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Forecast'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups:
    get:
      operationId: listGroups
      tags:
      - groups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    post:
      operationId: createGroup
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupNameRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupDetails'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{groupId}:
    get:
      operationId: getGroup
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupDetails'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: renameGroup
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupNameRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteGroup
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{groupId}/invite-code:
    post:
      operationId: rotateInviteCode
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/{groupId}/members/{userId}:
    delete:
      operationId: removeGroupMember
      description: With the caller's own id, leave the group.
      parameters:
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: userId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - groups
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /groups/join:
    post:
      operationId: joinGroup
      tags:
      - groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GroupJoinRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GroupDetails'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /health:
    get:
      operationId: getHealth
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /identify:
    post:
      operationId: identifySpecies
      parameters:
      - in: query
        name: prior
        schema:
          type: string
          default: ''
          maxLength: 4000
        description: Comma-separated `speciesId:weight` pairs, from region, month
          and history.
      tags:
      - identify
      requestBody:
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Identification'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /identify/consent:
    get:
      operationId: getTrainingConsent
      tags:
      - identify
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrainingConsent'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: setTrainingConsent
      tags:
      - identify
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrainingConsentRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrainingConsent'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me:
    get:
      operationId: getMe
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    patch:
      operationId: updateMe
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedProfileRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/User'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    delete:
      operationId: deleteMe
      tags:
      - me
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /me/email:
    post:
      operationId: addEmail
      tags:
      - me
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailAdditionRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Credentials'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /push-token:
    put:
      operationId: registerPushToken
      tags:
      - push-token
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /regulations:
    get:
      operationId: getRegulations
      parameters:
      - in: query
        name: regionCode
        schema:
          type: string
          minLength: 1
          maxLength: 32
          pattern: ^[A-Za-z0-9-]+$
        required: true
      tags:
      - regulations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegulationList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /reports:
    post:
      operationId: reportShare
      tags:
      - reports
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShareReportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shared-catches/{catchId}/photos/{photoId}:
    get:
      operationId: downloadSharedPhoto
      parameters:
      - in: path
        name: catchId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: photoId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - shared-catches
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shares:
    get:
      operationId: listAudiences
      tags:
      - shares
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AudienceList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
    put:
      operationId: setAudience
      description: Replace the feeds that show one record. An empty audience unshares
        it.
      tags:
      - shares
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AudienceChangeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /shares/preview:
    get:
      operationId: previewShare
      parameters:
      - in: query
        name: hideLocation
        schema:
          type: boolean
        required: true
      - in: query
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: recordType
        schema:
          enum:
          - session
          - catch
          type: string
          minLength: 1
        required: true
      tags:
      - shares
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharePreview'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sheltered-spots:
    get:
      operationId: getShelteredSpots
      description: Up to three sheltered shore spots near the area, for each day that
        the tier shows.
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: fishesAtNight
        schema:
          type: boolean
          nullable: true
        description: Overrides the account's setting.
      - in: query
        name: stationId
        schema:
          type: string
          minLength: 1
          maxLength: 120
      tags:
      - sheltered-spots
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShelteredDayList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spot-windows:
    post:
      operationId: getSpotWindows
      description: The next Go or Marginal window of each spot. POST, because 200
        ids exceed a URL.
      tags:
      - spot-windows
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SpotWindowsQueryRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpotWindowList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spots:
    get:
      operationId: getSpots
      description: The spots or clusters in a box, with shelter for the local day
        of `hour`.
      parameters:
      - in: query
        name: bbox
        schema:
          type: string
        description: west,south,east,north. A box with west > east crosses the antimeridian.
        required: true
      - in: query
        name: hour
        schema:
          type: string
          format: date-time
        description: The default is now.
      tags:
      - spots
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpotList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /spots/{id}:
    get:
      operationId: getSpot
      description: One spot, with shelter for the local day of `hour`.
      parameters:
      - in: query
        name: hour
        schema:
          type: string
          format: date-time
        description: The default is now.
      - in: path
        name: id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - spots
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SpotDetail'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /sync:
    post:
      operationId: syncRecords
      tags:
      - sync
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SyncRequestRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SyncResponse'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tide-stations:
    get:
      operationId: getTideStations
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tide-stations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TideStationList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /tides:
    get:
      operationId: getTides
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: days
        schema:
          type: integer
          maximum: 366
          minimum: 1
          default: 7
      - in: query
        name: from
        schema:
          type: string
          format: date
        description: The first local date. Defaults to today in the area.
      - in: query
        name: stationId
        schema:
          type: string
          maxLength: 100
      tags:
      - tides
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TideTable'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trophies:
    get:
      operationId: listTrophies
      tags:
      - trophies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TrophyList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /trophies/celebrations:
    post:
      operationId: markTrophiesCelebrated
      tags:
      - trophies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TrophyCelebrationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
  /verdicts:
    get:
      operationId: getVerdicts
      description: 'A verdict per day: 7 on the free tier, locked after day 2, and
        10 on Pro.'
      parameters:
      - in: query
        name: areaId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: days
        schema:
          type: integer
          minimum: 1
      - in: query
        name: fishesAtNight
        schema:
          type: boolean
          nullable: true
        description: Overrides the account's setting.
      - in: query
        name: from
        schema:
          type: string
          format: date
      - in: query
        name: spotId
        schema:
          type: string
          format: uuid
      - in: query
        name: stationId
        schema:
          type: string
          minLength: 1
          maxLength: 120
      - in: query
        name: style
        schema:
          enum:
          - shore
          - boat
          type: string
          minLength: 1
      tags:
      - verdicts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/VerdictList'
          description: ''
        4XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
        5XX:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Error'
components:
  schemas:
    AccessToken:
      type: object
      properties:
        access:
          type: string
      required:
      - access
    AlertList:
      type: object
      properties:
        alerts:
          type: array
          items:
            $ref: '#/components/schemas/AlertMessage'
      required:
      - alerts
    AlertMessage:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        body:
          type: string
        path:
          type: string
      required:
      - body
      - id
      - path
      - title
    Angler:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
      required:
      - displayName
      - id
    AnglingMethod:
      type: object
      description: Ids in data/angling_tackle.json.
      properties:
        technique:
          type: string
        rig:
          type: string
        hook:
          type: string
        hookSize:
          type: string
          nullable: true
        bait:
          type: string
        retrieve:
          type: string
      required:
      - bait
      - hook
      - hookSize
      - retrieve
      - rig
      - technique
    Answer:
      type: object
      properties:
        card:
          allOf:
          - $ref: '#/components/schemas/TripCard'
          nullable: true
        refusal:
          allOf:
          - $ref: '#/components/schemas/RefusalCode'
          nullable: true
        understood:
          $ref: '#/components/schemas/Intent'
        unknownWords:
          type: array
          items:
            type: string
        lastDate:
          type: string
          format: date
          nullable: true
          description: The last day searched.
        usage:
          $ref: '#/components/schemas/AssistantUsage'
      required:
      - card
      - lastDate
      - refusal
      - understood
      - unknownWords
      - usage
    Area:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        subdivision:
          type: string
        countryCode:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        timeZone:
          type: string
        regionCode:
          type: string
        seawardBearingDeg:
          type: integer
        exposureArcDeg:
          type: integer
        distanceKm:
          type: number
          format: double
          nullable: true
          description: From the position in the request, if it has one.
      required:
      - countryCode
      - distanceKm
      - exposureArcDeg
      - id
      - lat
      - lon
      - name
      - regionCode
      - seawardBearingDeg
      - subdivision
      - timeZone
    AreaList:
      type: object
      properties:
        areas:
          type: array
          items:
            $ref: '#/components/schemas/Area'
      required:
      - areas
    AssistantUsage:
      type: object
      properties:
        count:
          type: integer
        limit:
          type: integer
          nullable: true
          description: Null on the Pro tier.
        resetsAt:
          type: string
          format: date-time
      required:
      - count
      - limit
      - resetsAt
    Audience:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/SharedRecordType'
        recordId:
          type: string
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
        isPublic:
          type: boolean
      required:
      - groupIds
      - isPublic
      - recordId
      - recordType
    AudienceChangeRequest:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/SharedRecordType'
        recordId:
          type: string
          format: uuid
        groupIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 60
        isPublic:
          type: boolean
        hideLocation:
          type: boolean
          description: False keeps the session's value.
      required:
      - groupIds
      - hideLocation
      - isPublic
      - recordId
      - recordType
    AudienceList:
      type: object
      properties:
        audiences:
          type: array
          items:
            $ref: '#/components/schemas/Audience'
      required:
      - audiences
    BaitKind:
      enum:
      - bait
      - lure
      type: string
    Basis:
      enum:
      - photo
      - place_and_season
      type: string
    BlockList:
      type: object
      properties:
        anglers:
          type: array
          items:
            $ref: '#/components/schemas/Angler'
      required:
      - anglers
    CatchRecord:
      type: object
      description: A response has every field. A change is parsed with `partial=True`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
        isDraft:
          type: boolean
        species:
          type: string
          nullable: true
          maxLength: 80
        confidence:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        quantity:
          type: integer
          maximum: 999
          minimum: 1
        lengthCm:
          type: number
          format: double
          maximum: 300
          minimum: 1
          nullable: true
        weightKg:
          type: number
          format: double
          maximum: 200
          minimum: 0.01
          nullable: true
        bait:
          type: string
          nullable: true
          maxLength: 80
        technique:
          type: string
          nullable: true
          maxLength: 80
        released:
          type: boolean
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        areaId:
          type: string
          format: uuid
          nullable: true
        conditions:
          allOf:
          - $ref: '#/components/schemas/RecordedConditions'
          nullable: true
        notes:
          type: string
          maxLength: 2000
        photoId:
          type: string
          format: uuid
          nullable: true
        isPhotoUploaded:
          type: boolean
          readOnly: true
      required:
      - areaId
      - bait
      - conditions
      - confidence
      - id
      - isDraft
      - isPhotoUploaded
      - lat
      - lengthCm
      - lon
      - notes
      - photoId
      - quantity
      - released
      - sessionId
      - species
      - technique
      - time
      - utcOffsetMinutes
      - weightKg
    ChangeOperation:
      enum:
      - create
      - update
      - delete
      type: string
    ChangeRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
        table:
          $ref: '#/components/schemas/SyncTable'
        recordId:
          type: string
          format: uuid
        operation:
          $ref: '#/components/schemas/ChangeOperation'
        values:
          type: object
          additionalProperties: {}
          description: The changed fields of the table's record.
        baseVersion:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        clock:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
          description: Unix time in ms times 1000, plus a counter.
      required:
      - baseVersion
      - clock
      - id
      - operation
      - recordId
      - table
      - values
    ChangeResult:
      type: object
      properties:
        changeId:
          type: string
          format: uuid
        rejection:
          allOf:
          - $ref: '#/components/schemas/Error'
          nullable: true
        losingValues:
          type: object
          additionalProperties: {}
          nullable: true
          description: Set after a conflict.
      required:
      - changeId
      - losingValues
      - rejection
    ChartTile:
      type: object
      properties:
        hasDepth:
          type: boolean
        hasSeabed:
          type: boolean
        bands:
          type: array
          items:
            $ref: '#/components/schemas/DepthBand'
        contours:
          type: array
          items:
            $ref: '#/components/schemas/DepthContour'
        seabed:
          type: array
          items:
            $ref: '#/components/schemas/SeabedShapes'
      required:
      - bands
      - contours
      - hasDepth
      - hasSeabed
      - seabed
    ClosedPeriod:
      type: object
      properties:
        start:
          type: string
          description: MM-DD, inclusive.
        end:
          type: string
          description: MM-DD, inclusive. Before `start` across New Year.
      required:
      - end
      - start
    CoachSuggestions:
      type: object
      properties:
        cards:
          type: array
          items:
            $ref: '#/components/schemas/TripCard'
          description: Go and Marginal days, in date order.
        refusal:
          allOf:
          - $ref: '#/components/schemas/RefusalCode'
          nullable: true
      required:
      - cards
      - refusal
    CodeVerificationRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    ConditionHour:
      type: object
      properties:
        time:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
        tideHeightM:
          type: number
          format: double
          nullable: true
          description: Null without a station.
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        coefficient:
          type: integer
          nullable: true
        currentKn:
          type: number
          format: double
          nullable: true
        currentStrength:
          allOf:
          - $ref: '#/components/schemas/CurrentStrength'
          nullable: true
        solunar:
          $ref: '#/components/schemas/SolunarPeriod'
        light:
          $ref: '#/components/schemas/LightBand'
        sunAltitudeDeg:
          type: integer
        moonPhase:
          type: number
          format: double
          description: 0 is new and 0.5 is full.
        windKn:
          type: number
          format: double
          nullable: true
        effectiveWindKn:
          type: number
          format: double
          nullable: true
        gustKn:
          type: number
          format: double
          nullable: true
        windDirDeg:
          type: integer
          nullable: true
        swellM:
          type: number
          format: double
          nullable: true
        effectiveSwellM:
          type: number
          format: double
          nullable: true
        swellPeriodS:
          type: number
          format: double
          nullable: true
        swellDirDeg:
          type: integer
          nullable: true
        waterTempC:
          type: number
          format: double
          nullable: true
        pressureHpa:
          type: number
          format: double
          nullable: true
        pressureChangeHpa:
          type: number
          format: double
          nullable: true
          description: Over 3 hours.
        cloudPct:
          type: integer
          nullable: true
        precipMm:
          type: number
          format: double
          nullable: true
        isSample:
          type: boolean
          description: The weather is development sample data.
        isEligible:
          type: boolean
          description: The hour can be part of a window.
        score:
          type: integer
        scoreLimit:
          type: integer
        scoreLimitCause:
          allOf:
          - $ref: '#/components/schemas/LimitCause'
          nullable: true
        breakdown:
          $ref: '#/components/schemas/ScoreBreakdown'
      required:
      - breakdown
      - cloudPct
      - coefficient
      - currentKn
      - currentStrength
      - effectiveSwellM
      - effectiveWindKn
      - gustKn
      - isEligible
      - isSample
      - light
      - moonPhase
      - precipMm
      - pressureChangeHpa
      - pressureHpa
      - score
      - scoreLimit
      - scoreLimitCause
      - solunar
      - sunAltitudeDeg
      - swellDirDeg
      - swellM
      - swellPeriodS
      - tideHeightM
      - tideStage
      - time
      - utcOffsetMinutes
      - waterTempC
      - windDirDeg
      - windKn
    Credentials:
      type: object
      properties:
        access:
          type: string
        refresh:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - access
      - refresh
      - user
    CurrentEvent:
      type: object
      properties:
        time:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/CurrentEventType'
        speedKn:
          type: number
          format: double
      required:
      - speedKn
      - time
      - type
    CurrentEventType:
      enum:
      - slack
      - flood
      - ebb
      type: string
    CurrentStrength:
      enum:
      - slack
      - moderate
      - strong
      type: string
    CurrentTable:
      type: object
      properties:
        stationName:
          type: string
        events:
          type: array
          items:
            $ref: '#/components/schemas/CurrentEvent'
      required:
      - events
      - stationName
    Deletion:
      type: object
      properties:
        table:
          $ref: '#/components/schemas/SyncTable'
        recordId:
          type: string
          format: uuid
      required:
      - recordId
      - table
    DepthBand:
      type: object
      properties:
        depthM:
          type: number
          format: double
          description: The rings enclose water at least this deep.
        rings:
          type: array
          items:
            type: array
            items:
              type: integer
            description: x, y, x, y, … from the tile's north-west corner; 4096 per
              side.
      required:
      - depthM
      - rings
    DepthContour:
      type: object
      properties:
        depthM:
          type: number
          format: double
        isApproximate:
          type: boolean
          description: Traced from a grid, not from a chart.
        lines:
          type: array
          items:
            type: array
            items:
              type: integer
            description: x, y, x, y, … from the tile's north-west corner; 4096 per
              side.
      required:
      - depthM
      - isApproximate
      - lines
    DistanceUnit:
      enum:
      - km
      - mi
      - nmi
      type: string
    EmailAdditionRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
        confirmMerge:
          type: boolean
          default: false
      required:
      - code
      - email
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - detail
    ExtremeType:
      enum:
      - high
      - low
      type: string
    FeedItem:
      type: object
      properties:
        shareId:
          type: integer
        post:
          $ref: '#/components/schemas/Post'
      required:
      - post
      - shareId
    FeedPage:
      type: object
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/FeedItem'
        nextCursor:
          type: integer
          nullable: true
      required:
      - items
      - nextCursor
    FishingStyle:
      enum:
      - shore
      - boat
      - both
      type: string
    FishingWindow:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        utcOffsetMinutes:
          type: integer
        score:
          type: integer
        result:
          $ref: '#/components/schemas/VerdictResult'
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        weatherCoverage:
          $ref: '#/components/schemas/WeatherCoverage'
        weatherRunTime:
          type: string
          format: date-time
          nullable: true
        isSample:
          type: boolean
      required:
      - end
      - isSample
      - result
      - score
      - start
      - tideStage
      - utcOffsetMinutes
      - weatherCoverage
      - weatherRunTime
    Forecast:
      type: object
      properties:
        areaId:
          type: string
          format: uuid
        isBoat:
          type: boolean
          description: The scores have the boat limits and no shelter.
        station:
          allOf:
          - $ref: '#/components/schemas/TideStation'
          nullable: true
        isTideNegligible:
          type: boolean
        weatherRunTime:
          type: string
          format: date-time
          nullable: true
        isSample:
          type: boolean
        hours:
          type: array
          items:
            $ref: '#/components/schemas/ConditionHour'
        solunarPeriods:
          type: array
          items:
            $ref: '#/components/schemas/SolunarInterval'
      required:
      - areaId
      - hours
      - isBoat
      - isSample
      - isTideNegligible
      - solunarPeriods
      - station
      - weatherRunTime
    ForecastStyle:
      enum:
      - shore
      - boat
      type: string
    GroupDetails:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        inviteCode:
          type: string
        ownerId:
          type: string
          format: uuid
        seasonYear:
          type: integer
        members:
          type: array
          items:
            $ref: '#/components/schemas/GroupMember'
      required:
      - id
      - inviteCode
      - members
      - name
      - ownerId
      - seasonYear
    GroupJoinRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    GroupList:
      type: object
      properties:
        groups:
          type: array
          items:
            $ref: '#/components/schemas/GroupSummary'
      required:
      - groups
    GroupMember:
      type: object
      properties:
        id:
          type: string
          format: uuid
        displayName:
          type: string
        role:
          $ref: '#/components/schemas/MemberRole'
        speciesCount:
          type: integer
        longestCatch:
          allOf:
          - $ref: '#/components/schemas/LongestCatch'
          nullable: true
      required:
      - displayName
      - id
      - longestCatch
      - role
      - speciesCount
    GroupNameRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - name
    GroupSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        memberCount:
          type: integer
      required:
      - id
      - memberCount
      - name
    HabitatFactor:
      enum:
      - tide_stage
      - light
      - sea_state
      - water_temperature
      - ground
      - depth
      - spot_type
      type: string
    Health:
      type: object
      properties:
        database:
          $ref: '#/components/schemas/ServiceStatus'
        redis:
          $ref: '#/components/schemas/ServiceStatus'
        weatherRunTime:
          type: string
          format: date-time
          nullable: true
        weatherAgeHours:
          type: number
          format: double
          nullable: true
      required:
      - database
      - redis
      - weatherAgeHours
      - weatherRunTime
    HeightMarkerRecord:
      type: object
      description: A response has every field. A change is parsed with `partial=True`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        heightM:
          type: number
          format: double
          maximum: 30
          minimum: -20
        areaId:
          type: string
          format: uuid
          nullable: true
        spotId:
          type: string
          format: uuid
          nullable: true
        stationId:
          type: string
          maxLength: 100
        datum:
          $ref: '#/components/schemas/TideDatum'
        marginMinutes:
          type: integer
          maximum: 360
          minimum: 0
        isAlarmOn:
          type: boolean
      required:
      - areaId
      - datum
      - heightM
      - id
      - isAlarmOn
      - marginMinutes
      - name
      - spotId
      - stationId
    HeightUnit:
      enum:
      - m
      - ft
      type: string
    Identification:
      type: object
      properties:
        basis:
          $ref: '#/components/schemas/Basis'
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/SpeciesSuggestion'
      required:
      - basis
      - suggestions
    Intent:
      type: object
      properties:
        species:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 400
        excludedSpecies:
          type: array
          items:
            type: string
            maxLength: 80
          maxItems: 400
        dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 400
        timeOfDay:
          allOf:
          - $ref: '#/components/schemas/TimeOfDay'
          nullable: true
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        style:
          allOf:
          - $ref: '#/components/schemas/ForecastStyle'
          nullable: true
        baitKind:
          allOf:
          - $ref: '#/components/schemas/BaitKind'
          nullable: true
        bait:
          type: string
          nullable: true
          maxLength: 80
        technique:
          type: string
          nullable: true
          maxLength: 80
        place:
          allOf:
          - $ref: '#/components/schemas/QuestionPlace'
          nullable: true
        maxDistanceKm:
          type: number
          format: double
          maximum: 200
          minimum: 0
          nullable: true
        isSheltered:
          type: boolean
        isWreck:
          type: boolean
        isReef:
          type: boolean
        isOwnSpot:
          type: boolean
      required:
      - bait
      - baitKind
      - dates
      - excludedSpecies
      - isOwnSpot
      - isSheltered
      - isWreck
      - maxDistanceKm
      - place
      - species
      - style
      - technique
      - tideStage
      - timeOfDay
    IntentRequest:
      type: object
      properties:
        species:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 400
        excludedSpecies:
          type: array
          items:
            type: string
            minLength: 1
            maxLength: 80
          maxItems: 400
        dates:
          type: array
          items:
            type: string
            format: date
          maxItems: 400
        timeOfDay:
          allOf:
          - $ref: '#/components/schemas/TimeOfDay'
          nullable: true
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        style:
          allOf:
          - $ref: '#/components/schemas/ForecastStyle'
          nullable: true
        baitKind:
          allOf:
          - $ref: '#/components/schemas/BaitKind'
          nullable: true
        bait:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
        technique:
          type: string
          nullable: true
          minLength: 1
          maxLength: 80
        place:
          allOf:
          - $ref: '#/components/schemas/QuestionPlaceRequest'
          nullable: true
        maxDistanceKm:
          type: number
          format: double
          maximum: 200
          minimum: 0
          nullable: true
        isSheltered:
          type: boolean
        isWreck:
          type: boolean
        isReef:
          type: boolean
        isOwnSpot:
          type: boolean
      required:
      - bait
      - baitKind
      - dates
      - excludedSpecies
      - isOwnSpot
      - isSheltered
      - isWreck
      - maxDistanceKm
      - place
      - species
      - style
      - technique
      - tideStage
      - timeOfDay
    Language:
      enum:
      - en
      - fr
      - es
      - it
      - pt
      type: string
    LengthUnit:
      enum:
      - cm
      - in
      type: string
    Level:
      enum:
      - beginner
      - intermediate
      - expert
      type: string
    LightBand:
      enum:
      - dawn
      - day
      - dusk
      - night
      type: string
    LimitCause:
      enum:
      - no_wave_data
      - tides_only
      - long_period_swell
      - heavy_swell
      - strong_wind
      - onshore_wind
      - boat_waves
      - boat_wind
      - strong_gusts
      - gale
      type: string
    LongestCatch:
      type: object
      properties:
        species:
          type: string
        lengthCm:
          type: number
          format: double
      required:
      - lengthCm
      - species
    MapSpot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        nameParts:
          allOf:
          - $ref: '#/components/schemas/NameParts'
          nullable: true
          description: Null unless `name` is generated.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        type:
          $ref: '#/components/schemas/SpotType'
        depthM:
          type: number
          format: double
          nullable: true
        seabed:
          allOf:
          - $ref: '#/components/schemas/Seabed'
          nullable: true
        seawardBearingDeg:
          type: integer
          nullable: true
        exposureArcDeg:
          type: integer
          nullable: true
        freeTier:
          type: boolean
        ownerId:
          type: string
          format: uuid
          nullable: true
        isPrivate:
          type: boolean
        regionCode:
          type: string
        areaId:
          type: string
          format: uuid
          nullable: true
        source:
          type: string
        isUnverified:
          type: boolean
        shelter:
          allOf:
          - $ref: '#/components/schemas/ShelterColor'
          nullable: true
        shelterByHour:
          type: array
          items:
            allOf:
            - $ref: '#/components/schemas/ShelterColor'
            nullable: true
        shelterScoreByHour:
          type: array
          items:
            type: number
            format: double
            nullable: true
        effectiveWindKnByHour:
          type: array
          items:
            type: number
            format: double
            nullable: true
        effectiveSwellMByHour:
          type: array
          items:
            type: number
            format: double
            nullable: true
        weatherIndex:
          type: integer
          description: The index of its item in `weather`.
      required:
      - areaId
      - depthM
      - effectiveSwellMByHour
      - effectiveWindKnByHour
      - exposureArcDeg
      - freeTier
      - id
      - isPrivate
      - isUnverified
      - lat
      - lon
      - name
      - nameParts
      - ownerId
      - regionCode
      - seabed
      - seawardBearingDeg
      - shelter
      - shelterByHour
      - shelterScoreByHour
      - source
      - type
      - weatherIndex
    MarkRecord:
      type: object
      description: A response has every field. A change is parsed with `partial=True`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 60
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        isPrivate:
          type: boolean
        depthM:
          type: number
          format: double
          maximum: 11000
          minimum: 0
          nullable: true
        seabed:
          allOf:
          - $ref: '#/components/schemas/Seabed'
          nullable: true
        areaId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        seawardBearingDeg:
          type: integer
          readOnly: true
          nullable: true
        exposureArcDeg:
          type: integer
          readOnly: true
          nullable: true
        regionCode:
          type: string
          readOnly: true
      required:
      - areaId
      - depthM
      - exposureArcDeg
      - id
      - isPrivate
      - lat
      - lon
      - name
      - regionCode
      - seabed
      - seawardBearingDeg
    MemberRole:
      enum:
      - owner
      - member
      type: string
    MoonQuarter:
      enum:
      - new
      - firstQuarter
      - full
      - lastQuarter
      type: string
    NameParts:
      type: object
      properties:
        settlement:
          type: string
        distanceKm:
          type: number
          format: double
        bearingDeg:
          type: integer
          description: A multiple of 45.
      required:
      - bearingDeg
      - distanceKm
      - settlement
    PatchedProfileRequest:
      type: object
      description: The fields of a user that the user can edit freely.
      properties:
        displayName:
          type: string
          maxLength: 40
        level:
          $ref: '#/components/schemas/Level'
        style:
          $ref: '#/components/schemas/FishingStyle'
        fishesAtNight:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
        units:
          $ref: '#/components/schemas/UnitsRequest'
        alertsOn:
          type: boolean
        homeLat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        homeLon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        homeAreaId:
          type: string
          format: uuid
    Pause:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
          nullable: true
      required:
      - end
      - start
    Platform:
      enum:
      - ios
      - android
      type: string
    Post:
      type: object
      properties:
        recordType:
          $ref: '#/components/schemas/SharedRecordType'
        recordId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/Angler'
        date:
          type: string
          format: date
          nullable: true
        fishCount:
          type: integer
        catches:
          type: array
          items:
            $ref: '#/components/schemas/SharedCatch'
        whereabouts:
          allOf:
          - $ref: '#/components/schemas/Whereabouts'
          nullable: true
          description: Null when hidden.
      required:
      - author
      - catches
      - date
      - fishCount
      - recordId
      - recordType
      - whereabouts
    PressureUnit:
      enum:
      - hpa
      - inhg
      type: string
    PushTokenRequest:
      type: object
      properties:
        platform:
          $ref: '#/components/schemas/Platform'
        token:
          type: string
          minLength: 1
          maxLength: 1024
          pattern: ^[A-Za-z0-9:_-]+$
      required:
      - platform
      - token
    QuestionPlace:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of an area, or of a mark.
        name:
          type: string
          maxLength: 200
        isMark:
          type: boolean
      required:
      - id
      - isMark
      - name
    QuestionPlaceRequest:
      type: object
      properties:
        id:
          type: string
          format: uuid
          description: The id of an area, or of a mark.
        name:
          type: string
          minLength: 1
          maxLength: 200
        isMark:
          type: boolean
      required:
      - id
      - isMark
      - name
    QuestionRequest:
      type: object
      properties:
        question:
          type: string
          minLength: 1
          maxLength: 300
        areaId:
          type: string
          format: uuid
        previousIntent:
          allOf:
          - $ref: '#/components/schemas/IntentRequest'
          description: '`understood` of the previous answer, for a follow-up.'
        previousDistanceKm:
          type: number
          format: double
          maximum: 200
          minimum: 0
          description: Of the previous card.
      required:
      - areaId
      - question
    Reason:
      type: object
      properties:
        code:
          $ref: '#/components/schemas/ReasonCode'
        params:
          $ref: '#/components/schemas/ReasonParams'
      required:
      - code
      - params
    ReasonCode:
      enum:
      - no_wave_data
      - tides_only
      - long_period_swell
      - heavy_swell
      - strong_wind
      - onshore_wind
      - boat_waves
      - boat_wind
      - strong_gusts
      - gale
      - good_conditions
      - day_over
      - wind
      - swell
      - weak_tides
      - slack_water
      - poor_light
      - pressure
      type: string
    ReasonParams:
      type: object
      description: A value is absent when it is unknown or when the day is locked.
      properties:
        windKn:
          type: number
          format: double
        effectiveWindKn:
          type: number
          format: double
        gustKn:
          type: number
          format: double
        swellM:
          type: number
          format: double
        pressureChangeHpa:
          type: number
          format: double
        coefficient:
          type: integer
        tideTrend:
          $ref: '#/components/schemas/TideTrend'
        betterDate:
          type: string
          format: date
    ReceiptRequest:
      type: object
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
    RecordedConditions:
      type: object
      description: The part of a forecast hour that the logbook keeps.
      properties:
        time:
          type: string
          format: date-time
        tideHeightM:
          type: number
          format: double
          nullable: true
          description: Null without a station.
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        coefficient:
          type: integer
          nullable: true
        currentKn:
          type: number
          format: double
          nullable: true
        solunar:
          $ref: '#/components/schemas/SolunarPeriod'
        light:
          $ref: '#/components/schemas/LightBand'
        windKn:
          type: number
          format: double
          nullable: true
        gustKn:
          type: number
          format: double
          nullable: true
        windDirDeg:
          type: integer
          nullable: true
        swellM:
          type: number
          format: double
          nullable: true
        swellPeriodS:
          type: number
          format: double
          nullable: true
        swellDirDeg:
          type: integer
          nullable: true
        waterTempC:
          type: number
          format: double
          nullable: true
        pressureHpa:
          type: number
          format: double
          nullable: true
        cloudPct:
          type: integer
          nullable: true
        precipMm:
          type: number
          format: double
          nullable: true
        score:
          type: integer
        isSample:
          type: boolean
          description: The weather is development sample data.
      required:
      - cloudPct
      - coefficient
      - currentKn
      - gustKn
      - isSample
      - light
      - precipMm
      - pressureHpa
      - score
      - solunar
      - swellDirDeg
      - swellM
      - swellPeriodS
      - tideHeightM
      - tideStage
      - time
      - waterTempC
      - windDirDeg
      - windKn
    RecordsByTable:
      type: object
      properties:
        sessions:
          type: array
          items:
            $ref: '#/components/schemas/VersionedSessionRecord'
        trackChunks:
          type: array
          items:
            $ref: '#/components/schemas/VersionedTrackChunkRecord'
        catches:
          type: array
          items:
            $ref: '#/components/schemas/VersionedCatchRecord'
        marks:
          type: array
          items:
            $ref: '#/components/schemas/VersionedMarkRecord'
        savedSpots:
          type: array
          items:
            $ref: '#/components/schemas/VersionedSavedSpotRecord'
        heightMarkers:
          type: array
          items:
            $ref: '#/components/schemas/VersionedHeightMarkerRecord'
      required:
      - catches
      - heightMarkers
      - marks
      - savedSpots
      - sessions
      - trackChunks
    RefreshTokenRequest:
      type: object
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - refresh
    RefusalCode:
      enum:
      - not_understood
      - unknown_place
      - date_needs_pro
      - date_out_of_range
      - species_out_of_range
      - no_profile
      - no_method
      - no_spot
      - no_window
      type: string
    Regulation:
      type: object
      description: Documents the result of `serialize_regulation`.
      properties:
        id:
          type: integer
        regionCode:
          type: string
        species:
          type: string
        scope:
          $ref: '#/components/schemas/RegulationScope'
        minSizeCm:
          type: number
          format: double
          nullable: true
        maxSizeCm:
          type: number
          format: double
          nullable: true
        isReferenceSize:
          type: boolean
        bagLimit:
          type: integer
          nullable: true
        sharedBagSpecies:
          type: array
          items:
            type: string
        isRetentionProhibited:
          type: boolean
        closedPeriods:
          type: array
          items:
            $ref: '#/components/schemas/ClosedPeriod'
        closedFrom:
          type: string
          nullable: true
          description: Of the first closed period.
        closedTo:
          type: string
          nullable: true
          description: Of the first closed period.
        validFrom:
          type: string
          format: date
          nullable: true
        validUntil:
          type: string
          format: date
          nullable: true
        source:
          type: string
        sourceUrl:
          type: string
          nullable: true
        sourceDate:
          type: string
          nullable: true
          description: YYYY, YYYY-MM or YYYY-MM-DD.
        sourceType:
          $ref: '#/components/schemas/RegulationSourceType'
        notes:
          type: string
          description: In English.
        noteTranslations:
          type: object
          additionalProperties:
            type: string
        updatedAt:
          type: string
          format: date-time
      required:
      - bagLimit
      - closedFrom
      - closedPeriods
      - closedTo
      - id
      - isReferenceSize
      - isRetentionProhibited
      - maxSizeCm
      - minSizeCm
      - noteTranslations
      - notes
      - regionCode
      - scope
      - sharedBagSpecies
      - source
      - sourceDate
      - sourceType
      - sourceUrl
      - species
      - updatedAt
      - validFrom
      - validUntil
    RegulationList:
      type: object
      properties:
        regulations:
          type: array
          items:
            $ref: '#/components/schemas/Regulation'
      required:
      - regulations
    RegulationScope:
      enum:
      - all
      - shore
      - boat
      type: string
    RegulationSourceType:
      enum:
      - legal_text
      - agency
      - secondary
      type: string
    ReportReason:
      enum:
      - offensive
      - spam
      - revealsMark
      - illegalFishing
      type: string
    SavedSpotRecord:
      type: object
      description: Repeats what a phone needs to list the spot offline.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        spotId:
          type: string
          format: uuid
        name:
          type: string
          readOnly: true
        nameParts:
          allOf:
          - $ref: '#/components/schemas/NameParts'
          readOnly: true
          nullable: true
        lat:
          type: number
          format: double
          readOnly: true
        lon:
          type: number
          format: double
          readOnly: true
        type:
          allOf:
          - $ref: '#/components/schemas/SpotType'
          readOnly: true
        areaId:
          type: string
          format: uuid
          readOnly: true
          nullable: true
      required:
      - areaId
      - id
      - lat
      - lon
      - name
      - nameParts
      - spotId
      - type
    ScoreBreakdown:
      type: object
      description: Signed points. Their sum, limited to the range from 0 to `scoreLimit`,
        is the score.
      properties:
        tideStage:
          type: number
          format: double
        coefficient:
          type: number
          format: double
        light:
          type: number
          format: double
        pressure:
          type: number
          format: double
        solunar:
          type: number
          format: double
        wind:
          type: number
          format: double
        swell:
          type: number
          format: double
      required:
      - coefficient
      - light
      - pressure
      - solunar
      - swell
      - tideStage
      - wind
    Seabed:
      enum:
      - sand
      - rock
      - mud
      - mixed
      type: string
    SeabedShapes:
      type: object
      properties:
        seabed:
          $ref: '#/components/schemas/Seabed'
        rings:
          type: array
          items:
            type: array
            items:
              type: integer
            description: x, y, x, y, … from the tile's north-west corner; 4096 per
              side.
        samples:
          type: array
          items:
            type: integer
          description: x, y, x, y, … from the tile's north-west corner; 4096 per side.
      required:
      - rings
      - samples
      - seabed
    ServiceStatus:
      enum:
      - ok
      - unavailable
      type: string
    SessionRecord:
      type: object
      description: A response has every field. A change is parsed with `partial=True`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        status:
          $ref: '#/components/schemas/SessionStatus'
        plannedStart:
          type: string
          format: date-time
          nullable: true
        plannedEnd:
          type: string
          format: date-time
          nullable: true
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        utcOffsetMinutes:
          type: integer
          maximum: 840
          minimum: -720
        pauses:
          type: array
          items:
            $ref: '#/components/schemas/Pause'
        spotId:
          type: string
          format: uuid
          nullable: true
        spotName:
          type: string
          maxLength: 200
        areaId:
          type: string
          format: uuid
          nullable: true
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
          nullable: true
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
          nullable: true
        mode:
          $ref: '#/components/schemas/TravelMode'
        tackleChanges:
          type: array
          items:
            $ref: '#/components/schemas/TackleChange'
        conditions:
          type: array
          items:
            $ref: '#/components/schemas/RecordedConditions'
        isImplicit:
          type: boolean
        notes:
          type: string
          maxLength: 2000
        shareLevel:
          $ref: '#/components/schemas/ShareLevel'
        hideLocation:
          type: boolean
      required:
      - areaId
      - conditions
      - end
      - hideLocation
      - id
      - isImplicit
      - lat
      - lon
      - mode
      - notes
      - pauses
      - plannedEnd
      - plannedStart
      - shareLevel
      - spotId
      - spotName
      - start
      - status
      - tackleChanges
      - utcOffsetMinutes
    SessionStatus:
      enum:
      - planned
      - recording
      - completed
      - cancelled
      type: string
    ShareLevel:
      enum:
      - private
      - group
      - public
      type: string
    SharePreview:
      type: object
      properties:
        post:
          $ref: '#/components/schemas/Post'
        isNearPrivateMark:
          type: boolean
      required:
      - isNearPrivateMark
      - post
    ShareReportRequest:
      type: object
      properties:
        shareId:
          type: integer
          maximum: 9007199254740992
          minimum: 1
          format: int64
        reason:
          $ref: '#/components/schemas/ReportReason'
      required:
      - reason
      - shareId
    SharedCatch:
      type: object
      properties:
        id:
          type: string
          format: uuid
        species:
          type: string
          nullable: true
        quantity:
          type: integer
        lengthCm:
          type: number
          format: double
          nullable: true
        weightKg:
          type: number
          format: double
          nullable: true
        bait:
          type: string
          nullable: true
        technique:
          type: string
          nullable: true
        released:
          type: boolean
        photoId:
          type: string
          format: uuid
          nullable: true
      required:
      - bait
      - id
      - lengthCm
      - photoId
      - quantity
      - released
      - species
      - technique
      - weightKg
    SharedCell:
      type: object
      description: The centre of a cell of the 5 km grid.
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        areaName:
          type: string
          nullable: true
      required:
      - areaName
      - lat
      - lon
    SharedConditions:
      type: object
      properties:
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        windKn:
          type: number
          format: double
          nullable: true
        windDirDeg:
          type: integer
          nullable: true
        swellM:
          type: number
          format: double
          nullable: true
        waterTempC:
          type: number
          format: double
          nullable: true
        isSample:
          type: boolean
      required:
      - isSample
      - swellM
      - tideStage
      - waterTempC
      - windDirDeg
      - windKn
    SharedRecordType:
      enum:
      - session
      - catch
      type: string
    ShelterColor:
      enum:
      - green
      - amber
      - red
      type: string
    ShelteredDay:
      type: object
      properties:
        date:
          type: string
          format: date
        suggestions:
          type: array
          items:
            $ref: '#/components/schemas/ShelteredSpot'
      required:
      - date
      - suggestions
    ShelteredDayList:
      type: object
      properties:
        days:
          type: array
          items:
            $ref: '#/components/schemas/ShelteredDay'
      required:
      - days
    ShelteredSpot:
      type: object
      properties:
        spot:
          $ref: '#/components/schemas/Spot'
        distanceKm:
          type: number
          format: double
        windDirDeg:
          type: integer
          nullable: true
        window:
          allOf:
          - $ref: '#/components/schemas/FishingWindow'
          description: The spot is green throughout; it can be a No.
      required:
      - distanceKm
      - spot
      - windDirDeg
      - window
    SignInCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          allOf:
          - $ref: '#/components/schemas/Language'
          default: en
      required:
      - email
    SolunarInterval:
      type: object
      properties:
        type:
          $ref: '#/components/schemas/SolunarPeriod'
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
      - type
    SolunarPeriod:
      enum:
      - major
      - minor
      - none
      type: string
    SpeciesLimits:
      type: object
      properties:
        minSizeCm:
          type: number
          format: double
          nullable: true
        isClosedSeason:
          type: boolean
        isRetentionProhibited:
          type: boolean
      required:
      - isClosedSeason
      - isRetentionProhibited
      - minSizeCm
    SpeciesSuggestion:
      type: object
      properties:
        species:
          type: string
        confidence:
          type: number
          format: double
      required:
      - confidence
      - species
    SpeedUnit:
      enum:
      - kn
      - kmh
      - mph
      - ms
      type: string
    Spot:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        nameParts:
          allOf:
          - $ref: '#/components/schemas/NameParts'
          nullable: true
          description: Null unless `name` is generated.
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        type:
          $ref: '#/components/schemas/SpotType'
        depthM:
          type: number
          format: double
          nullable: true
        seabed:
          allOf:
          - $ref: '#/components/schemas/Seabed'
          nullable: true
        seawardBearingDeg:
          type: integer
          nullable: true
        exposureArcDeg:
          type: integer
          nullable: true
        freeTier:
          type: boolean
        ownerId:
          type: string
          format: uuid
          nullable: true
        isPrivate:
          type: boolean
        regionCode:
          type: string
        areaId:
          type: string
          format: uuid
          nullable: true
        source:
          type: string
        isUnverified:
          type: boolean
      required:
      - areaId
      - depthM
      - exposureArcDeg
      - freeTier
      - id
      - isPrivate
      - isUnverified
      - lat
      - lon
      - name
      - nameParts
      - ownerId
      - regionCode
      - seabed
      - seawardBearingDeg
      - source
      - type
    SpotCluster:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        spotCount:
          type: integer
        isLocked:
          type: boolean
      required:
      - isLocked
      - lat
      - lon
      - spotCount
    SpotDetail:
      type: object
      properties:
        hours:
          type: array
          items:
            type: string
            format: date-time
          description: Every hourly list aligns with this one.
        hourIndex:
          type: integer
        utcOffsetMinutesByHour:
          type: array
          items:
            type: integer
        isShelterLocked:
          type: boolean
          description: The day needs the Pro tier.
        weather:
          type: array
          items:
            $ref: '#/components/schemas/SpotWeather'
        spot:
          $ref: '#/components/schemas/MapSpot'
      required:
      - hourIndex
      - hours
      - isShelterLocked
      - spot
      - utcOffsetMinutesByHour
      - weather
    SpotList:
      type: object
      properties:
        hours:
          type: array
          items:
            type: string
            format: date-time
          description: Every hourly list aligns with this one.
        hourIndex:
          type: integer
        utcOffsetMinutesByHour:
          type: array
          items:
            type: integer
        isShelterLocked:
          type: boolean
          description: The day needs the Pro tier.
        weather:
          type: array
          items:
            $ref: '#/components/schemas/SpotWeather'
        spots:
          type: array
          items:
            $ref: '#/components/schemas/MapSpot'
        clusters:
          type: array
          items:
            $ref: '#/components/schemas/SpotCluster'
      required:
      - clusters
      - hourIndex
      - hours
      - isShelterLocked
      - spots
      - utcOffsetMinutesByHour
      - weather
    SpotType:
      enum:
      - shore
      - wreck
      - reef
      - mark
      type: string
    SpotWeather:
      type: object
      properties:
        windKn:
          type: array
          items:
            type: number
            format: double
            nullable: true
        windDirDeg:
          type: array
          items:
            type: number
            format: double
            nullable: true
        swellM:
          type: array
          items:
            type: number
            format: double
            nullable: true
        swellDirDeg:
          type: array
          items:
            type: number
            format: double
            nullable: true
        runTime:
          type: string
          format: date-time
          nullable: true
        isSample:
          type: boolean
      required:
      - isSample
      - runTime
      - swellDirDeg
      - swellM
      - windDirDeg
      - windKn
    SpotWindow:
      type: object
      properties:
        spotId:
          type: string
          format: uuid
        window:
          allOf:
          - $ref: '#/components/schemas/FishingWindow'
          nullable: true
      required:
      - spotId
      - window
    SpotWindowList:
      type: object
      properties:
        windows:
          type: array
          items:
            $ref: '#/components/schemas/SpotWindow'
      required:
      - windows
    SpotWindowsQueryRequest:
      type: object
      properties:
        spotIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 200
        style:
          $ref: '#/components/schemas/ForecastStyle'
      required:
      - spotIds
    SpringNeap:
      enum:
      - spring
      - neap
      type: string
    SyncRequestRequest:
      type: object
      properties:
        deviceId:
          type: string
          format: uuid
        cursor:
          type: integer
          maximum: 9007199254740991
          minimum: 0
          format: int64
        changes:
          type: array
          items:
            $ref: '#/components/schemas/ChangeRequest'
      required:
      - changes
      - cursor
      - deviceId
    SyncResponse:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/ChangeResult'
        records:
          $ref: '#/components/schemas/RecordsByTable'
        deletions:
          type: array
          items:
            $ref: '#/components/schemas/Deletion'
        cursor:
          type: integer
        hasMore:
          type: boolean
        clock:
          type: integer
      required:
      - clock
      - cursor
      - deletions
      - hasMore
      - records
      - results
    SyncTable:
      enum:
      - sessions
      - trackChunks
      - catches
      - marks
      - savedSpots
      - heightMarkers
      type: string
    TackleChange:
      type: object
      properties:
        time:
          type: string
          format: date-time
        bait:
          type: string
          nullable: true
          maxLength: 80
        technique:
          type: string
          nullable: true
          maxLength: 80
      required:
      - bait
      - technique
      - time
    TemperatureUnit:
      enum:
      - c
      - f
      type: string
    TideDatum:
      enum:
      - CD
      - LAT
      - MLLW
      - MSL
      type: string
    TideExtreme:
      type: object
      properties:
        time:
          type: string
          format: date-time
        type:
          $ref: '#/components/schemas/ExtremeType'
        heightM:
          type: number
          format: double
        coefficient:
          type: integer
          description: That of the nearest high water.
      required:
      - coefficient
      - heightM
      - time
      - type
    TideStage:
      enum:
      - low
      - flood
      - high
      - ebb
      type: string
    TideStageChange:
      type: object
      properties:
        start:
          type: string
          format: date-time
        stage:
          $ref: '#/components/schemas/TideStage'
      required:
      - stage
      - start
    TideStation:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        distanceKm:
          type: number
          format: double
          description: By water, from the area's shore.
        isApproximate:
          type: boolean
          description: True beyond 25 km.
        isDefault:
          type: boolean
        datum:
          $ref: '#/components/schemas/TideDatum'
        source:
          type: string
          description: The credit to display.
        springRangeM:
          type: number
          format: double
        isTideNegligible:
          type: boolean
          description: True under a spring range of 0.3 m.
      required:
      - datum
      - distanceKm
      - id
      - isApproximate
      - isDefault
      - isTideNegligible
      - lat
      - lon
      - name
      - source
      - springRangeM
    TideStationList:
      type: object
      properties:
        stations:
          type: array
          items:
            $ref: '#/components/schemas/TideStation'
      required:
      - stations
    TideTable:
      type: object
      properties:
        station:
          allOf:
          - $ref: '#/components/schemas/TideStation'
          nullable: true
          description: Null where no station is on the area's body of water.
        utcOffsets:
          type: array
          items:
            $ref: '#/components/schemas/UtcOffsetChange'
        days:
          type: array
          items:
            $ref: '#/components/schemas/TideTableDay'
        extremes:
          type: array
          items:
            $ref: '#/components/schemas/TideExtreme'
        stages:
          type: array
          items:
            $ref: '#/components/schemas/TideStageChange'
        heightStepMinutes:
          type: integer
        heights:
          type: array
          items:
            type: number
            format: double
          description: Metres above the datum, from the first day's start to the last
            day's end.
        current:
          allOf:
          - $ref: '#/components/schemas/CurrentTable'
          nullable: true
          description: Only near a current station.
      required:
      - current
      - days
      - extremes
      - heightStepMinutes
      - heights
      - stages
      - station
      - utcOffsets
    TideTableDay:
      type: object
      properties:
        date:
          type: string
          format: date
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        sunrise:
          type: string
          format: date-time
          nullable: true
        sunset:
          type: string
          format: date-time
          nullable: true
        isSunUpAtMidday:
          type: boolean
          description: Without a sunrise and a sunset, tells polar day from polar
            night.
        moonrise:
          type: string
          format: date-time
          nullable: true
        moonset:
          type: string
          format: date-time
          nullable: true
        moonPhase:
          type: number
          format: double
          description: 'At midday: 0 is new moon, 0.5 is full moon.'
        moonQuarter:
          allOf:
          - $ref: '#/components/schemas/MoonQuarter'
          nullable: true
        springNeap:
          allOf:
          - $ref: '#/components/schemas/SpringNeap'
          nullable: true
      required:
      - date
      - end
      - isSunUpAtMidday
      - moonPhase
      - moonQuarter
      - moonrise
      - moonset
      - springNeap
      - start
      - sunrise
      - sunset
    TideTrend:
      enum:
      - springs
      - building
      - easing
      - negligible
      type: string
    Tier:
      enum:
      - free
      - pro
      type: string
    TimeOfDay:
      enum:
      - dawn
      - morning
      - afternoon
      - evening
      - night
      type: string
    TrackChunkRecord:
      type: object
      description: A response has every field. A change is parsed with `partial=True`.
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        sessionId:
          type: string
          format: uuid
        points:
          type: array
          items:
            $ref: '#/components/schemas/TrackPoint'
      required:
      - id
      - points
      - sessionId
    TrackPoint:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lon:
          type: number
          format: double
          maximum: 180
          minimum: -180
        t:
          type: integer
          maximum: 9007199254740992
          minimum: 0
          format: int64
          description: Unix time in ms.
      required:
      - lat
      - lon
      - t
    TrainingConsent:
      type: object
      properties:
        isGranted:
          type: boolean
      required:
      - isGranted
    TrainingConsentRequest:
      type: object
      properties:
        isGranted:
          type: boolean
      required:
      - isGranted
    TravelMode:
      enum:
      - foot
      - boat
      type: string
    TripCard:
      type: object
      properties:
        date:
          type: string
          format: date
        window:
          allOf:
          - $ref: '#/components/schemas/FishingWindow'
          description: With result=no it is only the least bad window.
        reason:
          $ref: '#/components/schemas/Reason'
        hasDangerousHours:
          type: boolean
        tideCurve:
          allOf:
          - $ref: '#/components/schemas/TripTideCurve'
          nullable: true
        spot:
          $ref: '#/components/schemas/Spot'
        distanceKm:
          type: number
          format: double
          description: From the centre of the searched area.
        shelter:
          allOf:
          - $ref: '#/components/schemas/ShelterColor'
          nullable: true
        species:
          type: string
        isInSeason:
          type: boolean
        limits:
          $ref: '#/components/schemas/SpeciesLimits'
        ownCatchCount:
          type: integer
        technique:
          $ref: '#/components/schemas/AnglingMethod'
        favourableFactors:
          type: array
          items:
            $ref: '#/components/schemas/HabitatFactor'
        unfavourableFactors:
          type: array
          items:
            $ref: '#/components/schemas/HabitatFactor'
      required:
      - date
      - distanceKm
      - favourableFactors
      - hasDangerousHours
      - isInSeason
      - limits
      - ownCatchCount
      - reason
      - shelter
      - species
      - spot
      - technique
      - tideCurve
      - unfavourableFactors
      - window
    TripTideCurve:
      type: object
      properties:
        start:
          type: string
          format: date-time
        hourlyHeightsM:
          type: array
          items:
            type: number
            format: double
      required:
      - hourlyHeightsM
      - start
    Trophy:
      type: object
      properties:
        kind:
          $ref: '#/components/schemas/TrophyKind'
        earnedAt:
          type: string
          format: date-time
          nullable: true
        isCelebrated:
          type: boolean
        progress:
          allOf:
          - $ref: '#/components/schemas/TrophyProgress'
          nullable: true
          description: Null once earned.
      required:
      - earnedAt
      - isCelebrated
      - kind
      - progress
    TrophyCelebrationRequest:
      type: object
      properties:
        kinds:
          type: array
          items:
            $ref: '#/components/schemas/TrophyKind'
          maxItems: 4
      required:
      - kinds
    TrophyKind:
      enum:
      - firstCatch
      - tenSessions
      - speciesFive
      - bigFish
      type: string
    TrophyList:
      type: object
      properties:
        trophies:
          type: array
          items:
            $ref: '#/components/schemas/Trophy'
      required:
      - trophies
    TrophyProgress:
      type: object
      properties:
        current:
          type: number
          format: double
        target:
          type: number
          format: double
        species:
          type: string
          nullable: true
      required:
      - current
      - species
      - target
    Units:
      type: object
      properties:
        height:
          $ref: '#/components/schemas/HeightUnit'
        distance:
          $ref: '#/components/schemas/DistanceUnit'
        speed:
          $ref: '#/components/schemas/SpeedUnit'
        temperature:
          $ref: '#/components/schemas/TemperatureUnit'
        pressure:
          $ref: '#/components/schemas/PressureUnit'
        length:
          $ref: '#/components/schemas/LengthUnit'
        weight:
          $ref: '#/components/schemas/WeightUnit'
      required:
      - distance
      - height
      - length
      - pressure
      - speed
      - temperature
      - weight
    UnitsRequest:
      type: object
      properties:
        height:
          $ref: '#/components/schemas/HeightUnit'
        distance:
          $ref: '#/components/schemas/DistanceUnit'
        speed:
          $ref: '#/components/schemas/SpeedUnit'
        temperature:
          $ref: '#/components/schemas/TemperatureUnit'
        pressure:
          $ref: '#/components/schemas/PressureUnit'
        length:
          $ref: '#/components/schemas/LengthUnit'
        weight:
          $ref: '#/components/schemas/WeightUnit'
      required:
      - distance
      - height
      - length
      - pressure
      - speed
      - temperature
      - weight
    User:
      type: object
      description: The fields of a user that the user can edit freely.
      properties:
        displayName:
          type: string
          maxLength: 40
        level:
          $ref: '#/components/schemas/Level'
        style:
          $ref: '#/components/schemas/FishingStyle'
        fishesAtNight:
          type: boolean
        language:
          $ref: '#/components/schemas/Language'
        units:
          $ref: '#/components/schemas/Units'
        alertsOn:
          type: boolean
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
          nullable: true
        homeLat:
          type: number
          format: double
          nullable: true
        homeLon:
          type: number
          format: double
          nullable: true
        homeAreaId:
          type: string
          format: uuid
          nullable: true
        tier:
          $ref: '#/components/schemas/Tier'
        proUntil:
          type: string
          format: date-time
          nullable: true
        trialUsed:
          type: boolean
        trialEndsAt:
          type: string
          format: date-time
          nullable: true
      required:
      - alertsOn
      - displayName
      - email
      - fishesAtNight
      - homeAreaId
      - homeLat
      - homeLon
      - id
      - language
      - level
      - proUntil
      - style
      - tier
      - trialEndsAt
      - trialUsed
      - units
    UtcOffsetChange:
      type: object
      properties:
        start:
          type: string
          format: date-time
        minutes:
          type: integer
      required:
      - minutes
      - start
    Verdict:
      type: object
      properties:
        date:
          type: string
          format: date
        dayStart:
          type: string
          format: date-time
        dayEnd:
          type: string
          format: date-time
        result:
          $ref: '#/components/schemas/VerdictResult'
        score:
          type: integer
        bestStart:
          type: string
          format: date-time
          nullable: true
        bestEnd:
          type: string
          format: date-time
          nullable: true
        utcOffsetMinutes:
          type: integer
          description: At `bestStart`, or else `dayStart`.
        tideStage:
          allOf:
          - $ref: '#/components/schemas/TideStage'
          nullable: true
        reason:
          $ref: '#/components/schemas/Reason'
        weatherCoverage:
          $ref: '#/components/schemas/WeatherCoverage'
        isWindy:
          type: boolean
        hasDangerousHours:
          type: boolean
        isLocked:
          type: boolean
      required:
      - bestEnd
      - bestStart
      - date
      - dayEnd
      - dayStart
      - hasDangerousHours
      - isLocked
      - isWindy
      - reason
      - result
      - score
      - tideStage
      - utcOffsetMinutes
      - weatherCoverage
    VerdictList:
      type: object
      properties:
        areaId:
          type: string
          format: uuid
        isBoat:
          type: boolean
          description: The scores have the boat limits and no shelter.
        station:
          allOf:
          - $ref: '#/components/schemas/TideStation'
          nullable: true
        isTideNegligible:
          type: boolean
        weatherRunTime:
          type: string
          format: date-time
          nullable: true
        isSample:
          type: boolean
        verdicts:
          type: array
          items:
            $ref: '#/components/schemas/Verdict'
      required:
      - areaId
      - isBoat
      - isSample
      - isTideNegligible
      - station
      - verdicts
      - weatherRunTime
    VerdictResult:
      enum:
      - go
      - marginal
      - 'no'
      type: string
    VersionedCatchRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/CatchRecord'
      required:
      - record
      - version
    VersionedHeightMarkerRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/HeightMarkerRecord'
      required:
      - record
      - version
    VersionedMarkRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/MarkRecord'
      required:
      - record
      - version
    VersionedSavedSpotRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/SavedSpotRecord'
      required:
      - record
      - version
    VersionedSessionRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/SessionRecord'
      required:
      - record
      - version
    VersionedTrackChunkRecord:
      type: object
      properties:
        version:
          type: integer
        record:
          $ref: '#/components/schemas/TrackChunkRecord'
      required:
      - record
      - version
    WeatherCoverage:
      enum:
      - complete
      - no_wave_data
      - tides_only
      type: string
    WeightUnit:
      enum:
      - kg
      - lb
      type: string
    Whereabouts:
      type: object
      properties:
        start:
          type: string
          format: date-time
          nullable: true
        end:
          type: string
          format: date-time
          nullable: true
        utcOffsetMinutes:
          type: integer
        cell:
          allOf:
          - $ref: '#/components/schemas/SharedCell'
          nullable: true
        conditions:
          allOf:
          - $ref: '#/components/schemas/SharedConditions'
          nullable: true
      required:
      - cell
      - conditions
      - end
      - start
      - utcOffsetMinutes
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
