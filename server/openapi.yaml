openapi: 3.0.3
info:
  title: Leemark API
  version: 1.0.0
paths:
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
components:
  schemas:
    AccessToken:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
      properties:
        access:
          type: string
      required:
      - access
    Area:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
      properties:
        areas:
          type: array
          items:
            $ref: '#/components/schemas/Area'
      required:
      - areas
    ChartTile:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    CodeVerificationRequest:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    Credentials:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    Database:
      enum:
      - ok
      - unavailable
      type: string
    DepthBand:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    FishingStyle:
      enum:
      - shore
      - boat
      - both
      type: string
    Health:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
      properties:
        database:
          $ref: '#/components/schemas/Database'
        redis:
          $ref: '#/components/schemas/Redis'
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
    HeightUnit:
      enum:
      - m
      - ft
      type: string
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
    PressureUnit:
      enum:
      - hpa
      - inhg
      type: string
    ReceiptRequest:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
      properties:
        receipt:
          type: string
          minLength: 1
          maxLength: 100000
      required:
      - receipt
    Redis:
      enum:
      - ok
      - unavailable
      type: string
    RefreshTokenRequest:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
      properties:
        refresh:
          type: string
          minLength: 1
          maxLength: 200
      required:
      - refresh
    Seabed:
      enum:
      - sand
      - rock
      - mud
      - mixed
      type: string
    SeabedShapes:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    SignInCodeRequest:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    SpeedUnit:
      enum:
      - kn
      - kmh
      - mph
      - ms
      type: string
    TemperatureUnit:
      enum:
      - c
      - f
      type: string
    Tier:
      enum:
      - free
      - pro
      type: string
    Units:
      type: object
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
      description: Validate a field with `validators=[...]` or in `validate`, not
        in `validate_<name>`.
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
    WeightUnit:
      enum:
      - kg
      - lb
      type: string
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
