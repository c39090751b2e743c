openapi: 3.0.3
info:
  title: Pinstead API
  version: 1.0.0
  description: The registry of permanent location codes.
paths:
  /account/deletion:
    post:
      operationId: deleteAccount
      tags:
      - account
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /addresses:
    post:
      operationId: purchaseAddress
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        description: Identifies one purchase. A repeat returns that purchase's outcome.
        required: true
      tags:
      - addresses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseRequest'
        required: true
      security:
      - bearerToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedAddress'
          description: ''
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedAddress'
          description: ''
        '402':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: payment_declined
        '409':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: class_full, idempotency_key_reused
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: no_country, voucher_not_found, voucher_already_used, voucher_void,
            voucher_class_mismatch, price_changed, google_pay_unavailable
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /addresses/{code}:
    get:
      operationId: getAddress
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - addresses
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicAddress'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: invalid_code
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: address_not_found
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
    patch:
      operationId: updateAddress
      parameters:
      - in: path
        name: code
        schema:
          type: string
        required: true
      tags:
      - addresses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAddressEditRequest'
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnedAddress'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: immutable_field, invalid_code, validation_error
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: address_not_found
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /addresses/mine:
    get:
      operationId: listMyAddresses
      tags:
      - addresses
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/OwnedAddress'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/google:
    post:
      operationId: logInWithGoogle
      description: Verifies a Google ID token. Creates or links the account if necessary.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GoogleLoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: invalid_google_token, email_in_use
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/login:
    post:
      operationId: logIn
      description: Checks the password and creates a token for this device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LoginRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: invalid_credentials
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/logout:
    post:
      operationId: logOut
      description: Revokes the token of this request only.
      tags:
      - auth
      security:
      - bearerToken: []
      responses:
        '204':
          description: No response body
        '401':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: not_authenticated
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      description: E-mails a reset code. The response is the same for an unknown e-mail.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      description: Sets the password, revokes every earlier token and creates a new
        one.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: invalid_reset_code
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /auth/signup:
    post:
      operationId: signUp
      description: Creates an account and a token for this device.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignupRequest'
        required: true
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthSession'
          description: ''
        '400':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: email_in_use
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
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
                $ref: '#/components/schemas/ErrorResponse'
          description: service_unavailable
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /payments/{idempotency_key}:
    get:
      operationId: getPaymentOutcome
      parameters:
      - in: path
        name: idempotency_key
        schema:
          type: string
          pattern: ^[A-Za-z0-9_.:-]{1,255}$
        required: true
      tags:
      - payments
      security:
      - bearerToken: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaymentOutcome'
          description: ''
        '404':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: payment_not_found
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /plans:
    get:
      operationId: getPlans
      tags:
      - plans
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlanList'
          description: ''
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /reverse-geocode:
    post:
      operationId: reverseGeocode
      tags:
      - reverse-geocode
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PinRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Country'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: no_country
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
  /route:
    get:
      operationId: getRoute
      parameters:
      - in: query
        name: from
        schema:
          type: string
          minLength: 1
        description: lat,lng
        required: true
      - in: query
        name: to
        schema:
          type: string
          minLength: 1
        description: lat,lng
        required: true
      tags:
      - route
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Route'
          description: ''
        '422':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: no_route
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: routing_unavailable
        default:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: Any other error
components:
  schemas:
    AddressClass:
      enum:
      - A
      - B
      - C
      - D
      type: string
    AddressStatus:
      enum:
      - pending
      - active
      type: string
    AuthSession:
      type: object
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/User'
      required:
      - token
      - user
    CardPaymentMethod:
      enum:
      - gpay
      type: string
    CardPaymentRequest:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/CardPaymentMethod'
        token:
          type: string
          minLength: 1
        cardDescription:
          type: string
          maxLength: 200
        cardNetwork:
          type: string
          minLength: 1
          maxLength: 50
        cardLastDigits:
          type: string
          minLength: 1
          maxLength: 50
        currency:
          type: string
          minLength: 3
          maxLength: 3
        amountMinor:
          type: integer
          minimum: 0
          description: The price that the user was shown.
      required:
      - amountMinor
      - cardDescription
      - cardLastDigits
      - cardNetwork
      - currency
      - method
      - token
      additionalProperties: false
    Country:
      type: object
      properties:
        countryCode:
          type: string
        countryName:
          type: string
        currency:
          type: string
          description: The national currency, or USD if there is none.
      required:
      - countryCode
      - countryName
      - currency
    ErrorDetail:
      type: object
      properties:
        code:
          type: string
        message:
          type: string
        fields:
          type: object
          additionalProperties:
            type: array
            items:
              type: string
      required:
      - code
      - message
    ErrorResponse:
      type: object
      properties:
        error:
          $ref: '#/components/schemas/ErrorDetail'
      required:
      - error
    GoogleLoginRequest:
      type: object
      properties:
        idToken:
          type: string
          minLength: 1
      required:
      - idToken
      additionalProperties: false
    GooglePayConfiguration:
      type: object
      properties:
        merchantId:
          type: string
        merchantName:
          type: string
        countryCode:
          type: string
        allowedCardNetworks:
          type: array
          items:
            type: string
        allowedAuthMethods:
          type: array
          items:
            type: string
        tokenizationParameters:
          type: object
          additionalProperties:
            type: string
      required:
      - allowedAuthMethods
      - allowedCardNetworks
      - countryCode
      - merchantId
      - merchantName
      - tokenizationParameters
    Health:
      type: object
      properties:
        status:
          type: string
      required:
      - status
    LoginRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 1
          maxLength: 256
      required:
      - email
      - password
      additionalProperties: false
    OwnedAddress:
      type: object
      properties:
        code:
          type: string
        countryCode:
          type: string
        countryName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        label:
          type: string
        placeType:
          $ref: '#/components/schemas/PlaceType'
        addressClass:
          $ref: '#/components/schemas/AddressClass'
        accuracyM:
          type: number
          format: double
          nullable: true
        description:
          type: string
        contactName:
          type: string
        status:
          $ref: '#/components/schemas/AddressStatus'
        createdAt:
          type: string
          format: date-time
        updatedAt:
          type: string
          format: date-time
      required:
      - accuracyM
      - addressClass
      - code
      - contactName
      - countryCode
      - countryName
      - createdAt
      - description
      - label
      - lat
      - lng
      - placeType
      - status
      - updatedAt
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        resetCode:
          type: string
          minLength: 1
          maxLength: 64
        password:
          type: string
          writeOnly: true
          minLength: 8
          maxLength: 256
      required:
      - email
      - password
      - resetCode
      additionalProperties: false
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
      additionalProperties: false
    PatchedAddressEditRequest:
      type: object
      properties:
        label:
          type: string
          minLength: 1
          maxLength: 60
        placeType:
          $ref: '#/components/schemas/PlaceType'
        description:
          type: string
          maxLength: 300
        contactName:
          type: string
          maxLength: 60
      additionalProperties: false
    PaymentOutcome:
      type: object
      properties:
        status:
          $ref: '#/components/schemas/PaymentStatus'
        address:
          allOf:
          - $ref: '#/components/schemas/OwnedAddress'
          nullable: true
      required:
      - address
      - status
    PaymentRequest:
      oneOf:
      - $ref: '#/components/schemas/VoucherPaymentRequest'
      - $ref: '#/components/schemas/CardPaymentRequest'
      discriminator:
        propertyName: method
        mapping:
          voucher: '#/components/schemas/VoucherPaymentRequest'
          gpay: '#/components/schemas/CardPaymentRequest'
    PaymentStatus:
      enum:
      - initiated
      - succeeded
      - failed
      - refunded
      type: string
    PinRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
      required:
      - lat
      - lng
      additionalProperties: false
    PlaceType:
      enum:
      - home
      - business
      - land
      - landmark
      - bus_stop
      - other
      type: string
    Plan:
      type: object
      properties:
        addressClass:
          $ref: '#/components/schemas/AddressClass'
        suffixLength:
          type: integer
        price:
          type: object
          additionalProperties:
            type: integer
          description: Minor units by currency; always includes USD.
      required:
      - addressClass
      - price
      - suffixLength
    PlanList:
      type: object
      properties:
        plans:
          type: array
          items:
            $ref: '#/components/schemas/Plan'
        googlePay:
          allOf:
          - $ref: '#/components/schemas/GooglePayConfiguration'
          nullable: true
      required:
      - googlePay
      - plans
    PublicAddress:
      type: object
      properties:
        code:
          type: string
        countryCode:
          type: string
        countryName:
          type: string
        lat:
          type: number
          format: double
        lng:
          type: number
          format: double
        label:
          type: string
        placeType:
          $ref: '#/components/schemas/PlaceType'
      required:
      - code
      - countryCode
      - countryName
      - label
      - lat
      - lng
      - placeType
    PurchaseRequest:
      type: object
      properties:
        lat:
          type: number
          format: double
          maximum: 90
          minimum: -90
        lng:
          type: number
          format: double
          maximum: 180
          minimum: -180
        label:
          type: string
          minLength: 1
          maxLength: 60
        placeType:
          $ref: '#/components/schemas/PlaceType'
        description:
          type: string
          maxLength: 300
        contactName:
          type: string
          maxLength: 60
        accuracyM:
          type: number
          format: double
          maximum: 20000000
          minimum: 0
          nullable: true
        payment:
          $ref: '#/components/schemas/PaymentRequest'
        class:
          $ref: '#/components/schemas/AddressClass'
      required:
      - class
      - label
      - lat
      - lng
      - payment
      - placeType
      additionalProperties: false
    Route:
      type: object
      properties:
        distanceM:
          type: number
          format: double
        durationS:
          type: number
          format: double
        polyline:
          type: string
          description: An encoded polyline of precision 6.
        destinationGapM:
          type: number
          format: double
          description: From the end of the road route to the pin. Not included in
            distanceM.
      required:
      - destinationGapM
      - distanceM
      - durationS
      - polyline
    SignupRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          writeOnly: true
          minLength: 8
          maxLength: 256
        displayName:
          type: string
          maxLength: 60
      required:
      - email
      - password
      additionalProperties: false
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
          format: email
        displayName:
          type: string
      required:
      - displayName
      - email
      - id
    VoucherPaymentMethod:
      enum:
      - voucher
      type: string
    VoucherPaymentRequest:
      type: object
      properties:
        method:
          $ref: '#/components/schemas/VoucherPaymentMethod'
        voucherCode:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - method
      - voucherCode
      additionalProperties: false
  securitySchemes:
    bearerToken:
      type: http
      scheme: bearer
