openapi: 3.0.3
info:
  title: Soako API
  version: 0.1.0
  description: >-
    Source of the server's handler interface, its request validation and the app's types.
    Another user's resource is a 404. Lists use keyset pagination: pass nextCursor as cursor until it is null.
security:
  - bearer: []
paths:
  /healthz:
    get:
      operationId: checkHealth
      tags: [system]
      summary: Report whether the database answers
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Health' }
        default: { $ref: '#/components/responses/Error' }
  /config:
    get:
      operationId: getConfig
      tags: [system]
      summary: Get the features and support contact that the operator configured
      security: []
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Config' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-up:
    post:
      operationId: signUp
      tags: [accounts]
      summary: Create a customer account and a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-in:
    post:
      operationId: signIn
      tags: [accounts]
      summary: Create a session
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SignInRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /auth/sign-out:
    post:
      operationId: signOut
      tags: [accounts]
      summary: Revoke the session, its sockets and its device token
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /auth/password-reset-codes:
    post:
      operationId: sendPasswordResetCode
      tags: [accounts]
      summary: E-mail a 6-digit code
      description: >-
        The response is the same for an unknown address.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetCodeRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /auth/password-resets:
    post:
      operationId: resetPassword
      tags: [accounts]
      summary: Set a new password, revoke every session and create one
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordResetRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Error' }
  /me:
    get:
      operationId: getUser
      tags: [accounts]
      summary: Get the caller
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      operationId: updateUser
      tags: [accounts]
      summary: Change name or phone number
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/UserUpdate' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/User' }
        default: { $ref: '#/components/responses/Error' }
  /me/password:
    put:
      operationId: changePassword
      tags: [accounts]
      summary: Change the password and revoke the other sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordChangeRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/deletion:
    get:
      operationId: previewAccountDeletion
      tags: [accounts]
      summary: Get what blocks a deletion and what money it leaves
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeletionPreview' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: deleteAccount
      tags: [accounts]
      summary: Erase the caller's personal data
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeletionRequest' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /me/notification-settings:
    get:
      operationId: getNotificationSettings
      tags: [notifications]
      summary: Get which alerts are pushed
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateNotificationSettings
      tags: [notifications]
      summary: Set which alerts are pushed
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationSettings' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationSettings' }
        default: { $ref: '#/components/responses/Error' }
  /me/device-token:
    put:
      operationId: registerDeviceToken
      tags: [notifications]
      summary: Attach a push token to this session
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/DeviceToken' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /notifications:
    get:
      operationId: listNotifications
      tags: [notifications]
      summary: List the inbox, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NotificationPage' }
        default: { $ref: '#/components/responses/Error' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      tags: [notifications]
      summary: Mark the whole inbox as read
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /places:
    get:
      operationId: listPlaces
      tags: [places]
      summary: List saved places, the default first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlacePage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createPlace
      tags: [places]
      summary: Save a place; the first becomes the default
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }
  /places/{id}:
    put:
      operationId: updatePlace
      tags: [places]
      summary: Replace a place
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlaceInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Place' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      operationId: deletePlace
      tags: [places]
      summary: Delete a place that no subscription uses
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /places/{id}/default:
    post:
      operationId: setDefaultPlace
      tags: [places]
      summary: Make a place the default
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /media:
    post:
      operationId: uploadMedia
      tags: [media]
      summary: Store a private JPEG or PNG photo
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file: { type: string, format: binary }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Media' }
        default: { $ref: '#/components/responses/Error' }
  /media/{id}:
    get:
      operationId: downloadMedia
      tags: [media]
      summary: Get a photo that the caller may see
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: size, in: query, schema: { type: string, enum: [full, thumbnail] } }
      responses:
        '200':
          description: OK
          content:
            image/jpeg:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/Error' }
  /geocoding/search:
    get:
      operationId: searchAddresses
      tags: [maps]
      summary: Search areas, landmarks and streets
      security: []
      parameters:
        - { name: query, in: query, required: true, schema: { type: string, minLength: 1, maxLength: 200 } }
        - { name: lat, in: query, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AddressPage' }
        default: { $ref: '#/components/responses/Error' }
  /geocoding/reverse:
    get:
      operationId: reverseGeocode
      tags: [maps]
      summary: Name a position
      security: []
      parameters:
        - { name: lat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: lng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Address' }
        default: { $ref: '#/components/responses/Error' }
  /routes:
    get:
      operationId: getRoute
      tags: [maps]
      summary: Find the shortest drivable route
      parameters:
        - { name: fromLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: fromLng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
        - { name: toLat, in: query, required: true, schema: { $ref: '#/components/schemas/Latitude' } }
        - { name: toLng, in: query, required: true, schema: { $ref: '#/components/schemas/Longitude' } }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Route' }
        default: { $ref: '#/components/responses/Error' }
  /prices:
    get:
      operationId: listPrices
      tags: [checkout]
      summary: List the variants that can be booked
      description: >-
        Contactless variants are listed at the price that applies to them.
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PriceRulePage' }
        default: { $ref: '#/components/responses/Error' }
  /quotes:
    post:
      operationId: createQuote
      tags: [checkout]
      summary: Price a booking request
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Quote' }
        default: { $ref: '#/components/responses/Error' }
  /drivers/search:
    post:
      operationId: searchDrivers
      tags: [checkout]
      summary: List available drivers, nearest first
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BookingRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DriverOptionPage' }
        default: { $ref: '#/components/responses/Error' }
  /checkouts:
    post:
      operationId: createCheckout
      tags: [checkout]
      summary: Pay for and create a booking
      description: >-
        Wallet, cash and a total of 0 return the booking at once. Mobile money and card return a payment, which gains a bookingId when it succeeds.
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/CheckoutRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckoutResult' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}:
    get:
      operationId: getPayment
      tags: [payments]
      summary: Get a payment
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/otp:
    post:
      operationId: submitPaymentOtp
      tags: [payments]
      summary: Submit the code that the gateway asked for
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /payments/{id}/cancel:
    post:
      operationId: cancelPayment
      tags: [payments]
      summary: Stop waiting for a pending payment
      description: >-
        A payment that has already settled is returned unchanged. Money that arrives later is credited to the wallet.
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Payment' }
        default: { $ref: '#/components/responses/Error' }
  /webhooks/payments:
    post:
      operationId: receivePaymentWebhook
      tags: [webhooks]
      summary: Trigger a status query for a charge
      security: []
      parameters:
        - { name: X-Signature, in: header, required: true, description: Hex HMAC-SHA256 of the raw body, schema: { type: string } }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PaymentWebhook' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /cards:
    get:
      operationId: listCards
      tags: [payments]
      summary: List saved cards, the default first
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SavedCardPage' }
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}:
    delete:
      operationId: deleteCard
      tags: [payments]
      summary: Remove a saved card
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /cards/{id}/default:
    post:
      operationId: setDefaultCard
      tags: [payments]
      summary: Make a card the default
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /wallet:
    get:
      operationId: getWallet
      tags: [wallet]
      summary: Get the balance
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Wallet' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/transactions:
    get:
      operationId: listWalletTransactions
      tags: [wallet]
      summary: List transactions, newest first
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/WalletTransactionPage' }
        default: { $ref: '#/components/responses/Error' }
  /wallet/top-ups:
    post:
      operationId: createTopUp
      tags: [wallet]
      summary: Top up by mobile money or card
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TopUpRequest' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/TopUpResult' }
        default: { $ref: '#/components/responses/Error' }
  /bookings:
    get:
      operationId: listBookings
      tags: [bookings]
      summary: List the caller's bookings, as customer or driver, newest first
      parameters:
        - { name: scope, in: query, required: true, schema: { type: string, enum: [current, past] } }
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BookingPage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}:
    get:
      operationId: getBooking
      tags: [bookings]
      summary: Get a booking
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/cancel:
    post:
      operationId: cancelBooking
      tags: [bookings]
      summary: Cancel as the customer, with a refund to the wallet
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/status:
    post:
      operationId: advanceBooking
      tags: [bookings]
      summary: Move a job to its next stage as the driver
      description: >-
        assigned accepts the offer. Repeating the current stage changes nothing. Completing a cash job confirms that the cash was received.
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/StatusRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/decline:
    post:
      operationId: declineBooking
      tags: [bookings]
      summary: Decline an offer as the driver
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/abandon:
    post:
      operationId: abandonBooking
      tags: [bookings]
      summary: End a job that the driver cannot complete, with a full refund
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AbandonRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Booking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/tracking:
    get:
      operationId: getTracking
      tags: [bookings]
      summary: Get the driver's position, route and arrival estimate
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Tracking' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/review:
    post:
      operationId: createReview
      tags: [bookings]
      summary: Rate a completed booking
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
    put:
      operationId: updateReview
      tags: [bookings]
      summary: Edit a review within 7 days
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReviewInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Review' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/problem-reports:
    get:
      operationId: listProblemReports
      tags: [bookings]
      summary: List the caller's reports on a booking
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProblemReportPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createProblemReport
      tags: [bookings]
      summary: Report a problem as the customer
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ProblemReportInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ProblemReport' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/messages:
    get:
      operationId: listMessages
      tags: [chat]
      summary: List messages, oldest first
      description: >-
        nextCursor is the value of after for the next page.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: after, in: query, description: Id of the last message held, schema: { $ref: '#/components/schemas/Uuid' } }
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/MessagePage' }
        default: { $ref: '#/components/responses/Error' }
  /bookings/{id}/messages/read:
    post:
      operationId: markMessagesRead
      tags: [chat]
      summary: Mark messages as read up to a sequence number
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReadMarker' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /driver:
    get:
      operationId: getDriver
      tags: [driver]
      summary: Get the caller's driver profile
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Error' }
  /driver/availability:
    put:
      operationId: setDriverAvailability
      tags: [driver]
      summary: Go online or offline
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Availability' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Driver' }
        default: { $ref: '#/components/responses/Error' }
  /driver/locations:
    post:
      operationId: reportDriverLocation
      tags: [driver]
      summary: Report a position
      description: >-
        A position that is out of order or outside Ghana is ignored.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/TimedPosition' }
      responses:
        '204':
          description: Done
        default: { $ref: '#/components/responses/Error' }
  /driver/earnings:
    get:
      operationId: getEarnings
      tags: [driver]
      summary: Get the totals of completed jobs
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Earnings' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions:
    get:
      operationId: listSubscriptions
      tags: [subscriptions]
      summary: List active and paused subscriptions
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SubscriptionPage' }
        default: { $ref: '#/components/responses/Error' }
    post:
      operationId: createSubscription
      tags: [subscriptions]
      summary: Create a recurring rubbish pickup
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubscriptionInput' }
      responses:
        '201':
          description: Created
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}:
    put:
      operationId: updateSubscription
      tags: [subscriptions]
      summary: Change the pickups that are not yet generated
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SubscriptionInput' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}/pause:
    post:
      operationId: pauseSubscription
      tags: [subscriptions]
      summary: Stop generating pickups
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}/resume:
    post:
      operationId: resumeSubscription
      tags: [subscriptions]
      summary: Continue from the next future occurrence
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}/cancel:
    post:
      operationId: cancelSubscription
      tags: [subscriptions]
      summary: End a subscription
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /subscriptions/{id}/skip:
    post:
      operationId: skipSubscriptionPickup
      tags: [subscriptions]
      summary: Skip the next pickup that is not yet generated
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/SkipRequest' }
      responses:
        '200':
          description: OK
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscription' }
        default: { $ref: '#/components/responses/Error' }
  /ws:
    get:
      operationId: openSocket
      tags: [realtime]
      summary: Open the WebSocket
      description: >-
        Authenticate with the subprotocols "bearer, <token>". A frame is {event, data, requestId?}; ClientEvents and ServerEvents give the data of each event. A client frame is answered by {event: "ack", requestId, data} or {event: "ack", requestId, error}. Close code 4401 means that the session was revoked.
      responses:
        '101':
          description: Switching protocols
        default: { $ref: '#/components/responses/Error' }
components:
  securitySchemes:
    bearer: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { $ref: '#/components/schemas/Uuid' } }
    Cursor: { name: cursor, in: query, schema: { type: string, maxLength: 200 } }
    Limit: { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 100 } }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      required: true
      description: A repeat returns the first result. The same key with another body is refused.
      schema: { type: string, pattern: '^[ -~]{1,128}$' }
  responses:
    Error:
      description: Refused or failed
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ErrorResponse' }
  schemas:
    Uuid:
      type: string
      format: uuid
    Money:
      description: An amount in Ghana cedis. Responses always have two decimals.
      type: string
      pattern: '^-?\d{1,10}(\.\d{1,2})?$'
      example: '18.00'
      x-go-type: money.Amount
      x-go-type-import: { path: soako/internal/money }
    Latitude:
      type: number
      format: double
      minimum: -90
      maximum: 90
    Longitude:
      type: number
      format: double
      minimum: -180
      maximum: 180
    MediaUrl:
      description: A path on this server, as returned by POST /media.
      type: string
      pattern: '^/media/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$'
    Email:
      description: Trimmed and case-insensitive.
      type: string
      maxLength: 320
    Password:
      description: At least 8 characters and at most 72 bytes.
      type: string
      format: password
      maxLength: 1000
    PhoneNumber:
      description: A Ghanaian number in any usual form. Responses use E.164.
      type: string
      maxLength: 40
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - unauthenticated
        - not_found
        - request_too_large
        - rate_limited
        - internal
        - service_unavailable
        - email_invalid
        - email_taken
        - password_too_short
        - password_too_long
        - credentials_invalid
        - password_incorrect
        - phone_invalid
        - reset_code_invalid
        - password_reset_unavailable
        - deletion_blocked
        - location_outside_ghana
        - ghana_post_gps_invalid
        - place_in_use
        - place_limit_reached
        - photo_invalid
        - photo_too_large
        - service_unpriced
        - schedule_too_soon
        - schedule_too_far
        - schedule_outside_hours
        - price_changed
        - driver_unavailable
        - promo_unknown
        - promo_not_started
        - promo_expired
        - promo_exhausted
        - promo_user_limit_reached
        - promo_service_mismatch
        - balance_insufficient
        - top_up_too_small
        - top_up_too_large
        - prepayment_required
        - phone_required
        - unpaid_limit_reached
        - payment_method_unavailable
        - payment_not_pending
        - idempotency_key_reused
        - driver_required
        - driver_not_verified
        - status_transition_invalid
        - cancellation_not_allowed
        - driver_busy
        - schedule_conflict
        - start_too_early
        - proof_photo_required
        - chat_read_only
        - socket_limit_reached
        - booking_not_completed
        - review_exists
        - review_edit_expired
        - problem_report_open
        - subscription_cancelled
        - subscription_limit_reached
    ErrorDetails:
      type: object
      properties:
        field:
          description: The request field that was refused.
          type: string
        totalGhs:
          description: The current total, for price_changed.
          allOf: [{ $ref: '#/components/schemas/Money' }]
        retryAfterSeconds: { type: integer }
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          description: Technical English, not for display.
          type: string
        details: { $ref: '#/components/schemas/ErrorDetails' }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: '#/components/schemas/ErrorBody' }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Config:
      type: object
      required: [gatewayEnabled, passwordResetEnabled, pushEnabled, serverTime]
      properties:
        gatewayEnabled:
          description: Whether mobile money and cards can be used.
          type: boolean
        passwordResetEnabled: { type: boolean }
        pushEnabled: { type: boolean }
        supportPhone: { type: string }
        supportEmail: { type: string }
        serverTime: { type: string, format: date-time }
    Position:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    TimedPosition:
      type: object
      additionalProperties: false
      required: [lat, lng, at]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        at: { type: string, format: date-time }
    Role:
      type: string
      enum: [customer, driver]
    User:
      type: object
      required: [id, name, email, role, location, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        email: { type: string }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        role: { $ref: '#/components/schemas/Role' }
        location:
          description: The sign-up location.
          allOf: [{ $ref: '#/components/schemas/Position' }]
        createdAt: { type: string, format: date-time }
    Session:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    SignUpRequest:
      type: object
      additionalProperties: false
      required: [name, email, password, location]
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        location: { $ref: '#/components/schemas/Position' }
    SignInRequest:
      type: object
      additionalProperties: false
      required: [email, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        password: { $ref: '#/components/schemas/Password' }
    PasswordResetCodeRequest:
      type: object
      additionalProperties: false
      required: [email]
      properties:
        email: { $ref: '#/components/schemas/Email' }
    PasswordResetRequest:
      type: object
      additionalProperties: false
      required: [email, code, password]
      properties:
        email: { $ref: '#/components/schemas/Email' }
        code: { type: string, minLength: 1, maxLength: 20 }
        password: { $ref: '#/components/schemas/Password' }
    UserUpdate:
      type: object
      additionalProperties: false
      properties:
        name: { type: string, minLength: 1, maxLength: 100 }
        phone:
          description: An empty string removes the number.
          allOf: [{ $ref: '#/components/schemas/PhoneNumber' }]
    PasswordChangeRequest:
      type: object
      additionalProperties: false
      required: [currentPassword, newPassword]
      properties:
        currentPassword: { $ref: '#/components/schemas/Password' }
        newPassword: { $ref: '#/components/schemas/Password' }
    DeletionPreview:
      type: object
      required: [openBookingCount, openPaymentCount, balanceGhs, unconfirmedPaymentsGhs, claimReference]
      properties:
        openBookingCount: { type: integer }
        openPaymentCount: { type: integer }
        balanceGhs: { $ref: '#/components/schemas/Money' }
        unconfirmedPaymentsGhs:
          description: Timed-out payments that may still arrive.
          allOf: [{ $ref: '#/components/schemas/Money' }]
        claimReference:
          description: Identifies the remaining money to support after deletion.
          type: string
    DeletionRequest:
      type: object
      additionalProperties: false
      required: [password]
      properties:
        password: { $ref: '#/components/schemas/Password' }
    NotificationSettings:
      description: A disabled category still reaches the inbox. Job offers are always pushed.
      type: object
      additionalProperties: false
      required: [bookingUpdates, chatMessages, paymentUpdates, subscriptionUpdates]
      properties:
        bookingUpdates: { type: boolean }
        chatMessages: { type: boolean }
        paymentUpdates: { type: boolean }
        subscriptionUpdates: { type: boolean }
    DeviceToken:
      type: object
      additionalProperties: false
      required: [token, platform]
      properties:
        token: { type: string, minLength: 1, maxLength: 1024 }
        platform: { $ref: '#/components/schemas/DevicePlatform' }
    DevicePlatform:
      type: string
      enum: [ios, android]
    NotificationType:
      type: string
      enum:
        - driver_assigned
        - driver_nearby
        - driver_arrived
        - job_offered
        - message_received
        - booking_completed
        - booking_cancelled
        - booking_failed
        - refund_issued
        - late_payment_credited
        - subscription_booked
        - subscription_balance_low
        - subscription_paused
        - problem_resolved
    Notification:
      type: object
      required: [id, type, title, body, isRead, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/NotificationType' }
        title: { type: string }
        body: { type: string }
        bookingId: { $ref: '#/components/schemas/Uuid' }
        paymentId: { $ref: '#/components/schemas/Uuid' }
        subscriptionId: { $ref: '#/components/schemas/Uuid' }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor, unreadCount]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
        nextCursor: { type: string, nullable: true }
        unreadCount: { type: integer }
    PlaceInput:
      type: object
      additionalProperties: false
      required: [label, lat, lng, addressText]
      properties:
        label: { type: string, minLength: 1, maxLength: 40 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        addressText: { type: string, minLength: 1, maxLength: 200 }
        landmark: { type: string, maxLength: 200 }
        ghanaPostGps: { type: string, maxLength: 20 }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
    Place:
      type: object
      required: [id, label, lat, lng, addressText, isDefault]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        label: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        addressText: { type: string }
        landmark: { type: string }
        ghanaPostGps: { type: string }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        isDefault: { type: boolean }
    PlacePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Place' } }
        nextCursor: { type: string, nullable: true }
    Media:
      type: object
      required: [url]
      properties:
        url: { $ref: '#/components/schemas/MediaUrl' }
    AddressKind:
      type: string
      enum: [area, landmark, street]
    Address:
      type: object
      required: [name, addressText, kind, lat, lng]
      properties:
        name: { type: string }
        area:
          description: The neighbourhood or town around it.
          type: string
        addressText:
          description: name and area joined, such as "Anumansa Street, Osu".
          type: string
        kind: { $ref: '#/components/schemas/AddressKind' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    AddressPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Address' } }
        nextCursor: { type: string, nullable: true }
    Route:
      type: object
      required: [distanceMeters, durationSeconds, isEstimate, polyline]
      properties:
        distanceMeters: { type: integer }
        durationSeconds: { type: integer }
        isEstimate: { type: boolean }
        polyline:
          description: Encoded polyline, precision 5.
          type: string
    Service:
      type: string
      enum: [rubbish, contactless, supply, sewage, towing, debris, cargo]
    Size:
      type: string
      enum: [small, large]
    SupplyItem:
      type: string
      enum: [sand, stone, water]
    TankSize:
      type: string
      enum: [small, medium, large]
    DebrisType:
      type: string
      enum: [glass, home, construction]
    BookingDetails:
      description: rubbish and contactless take size; supply, item and quantity; sewage, tankSize; debris, debrisType and size; towing, vehicleDescription; cargo, goodsDescription.
      type: object
      additionalProperties: false
      properties:
        size: { $ref: '#/components/schemas/Size' }
        item: { $ref: '#/components/schemas/SupplyItem' }
        quantity: { type: integer, minimum: 1, maximum: 10 }
        tankSize: { $ref: '#/components/schemas/TankSize' }
        debrisType: { $ref: '#/components/schemas/DebrisType' }
        vehicleDescription: { type: string, maxLength: 300 }
        goodsDescription: { type: string, maxLength: 300 }
    OneOffLocation:
      type: object
      additionalProperties: false
      required: [lat, lng]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        addressText:
          description: Defaults to the reverse-geocoded address.
          type: string
          maxLength: 200
        landmark: { type: string, maxLength: 200 }
    BookingRequest:
      description: Takes exactly one of placeId and location. Towing and cargo also take a drop point.
      type: object
      additionalProperties: false
      required: [service, details]
      properties:
        service: { $ref: '#/components/schemas/Service' }
        details: { $ref: '#/components/schemas/BookingDetails' }
        placeId: { $ref: '#/components/schemas/Uuid' }
        location: { $ref: '#/components/schemas/OneOffLocation' }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        dropAddressText: { type: string, maxLength: 200 }
        scheduledFor: { type: string, format: date-time }
        promoCode: { type: string, maxLength: 60 }
        photos: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/MediaUrl' } }
    CheckoutRequest:
      description: The fields of BookingRequest, the chosen driver and the payment.
      type: object
      additionalProperties: false
      required: [service, details, driverId, expectedTotalGhs, payment]
      properties:
        service: { $ref: '#/components/schemas/Service' }
        details: { $ref: '#/components/schemas/BookingDetails' }
        placeId: { $ref: '#/components/schemas/Uuid' }
        location: { $ref: '#/components/schemas/OneOffLocation' }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        dropAddressText: { type: string, maxLength: 200 }
        scheduledFor: { type: string, format: date-time }
        promoCode: { type: string, maxLength: 60 }
        photos: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/MediaUrl' } }
        driverId: { $ref: '#/components/schemas/Uuid' }
        expectedTotalGhs: { $ref: '#/components/schemas/Money' }
        payment: { $ref: '#/components/schemas/PaymentChoice' }
    PriceRule:
      type: object
      required: [service, variant, baseGhs, perKmGhs]
      properties:
        service: { $ref: '#/components/schemas/Service' }
        variant: { type: string }
        baseGhs: { $ref: '#/components/schemas/Money' }
        perKmGhs: { $ref: '#/components/schemas/Money' }
    PriceRulePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/PriceRule' } }
        nextCursor: { type: string, nullable: true }
    AppliedPromo:
      type: object
      required: [code]
      properties:
        code: { type: string }
        percentOff: { type: integer }
        amountOffGhs: { $ref: '#/components/schemas/Money' }
    Quote:
      type: object
      required: [priceGhs, discountGhs, totalGhs, baseGhs]
      properties:
        priceGhs: { $ref: '#/components/schemas/Money' }
        discountGhs: { $ref: '#/components/schemas/Money' }
        totalGhs: { $ref: '#/components/schemas/Money' }
        baseGhs: { $ref: '#/components/schemas/Money' }
        quantity: { type: integer }
        distanceChargeGhs:
          description: priceGhs less baseGhs, for towing and cargo.
          allOf: [{ $ref: '#/components/schemas/Money' }]
        perKmGhs: { $ref: '#/components/schemas/Money' }
        route: { $ref: '#/components/schemas/Route' }
        promo: { $ref: '#/components/schemas/AppliedPromo' }
    DriverOption:
      type: object
      required: [id, name, ratingAvg, ratingCount, vehicle, distanceMeters, priceGhs]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        name: { type: string }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
        vehicle: { type: string }
        numberPlate: { type: string }
        distanceMeters: { type: integer }
        priceGhs: { $ref: '#/components/schemas/Money' }
    DriverOptionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/DriverOption' } }
        nextCursor: { type: string, nullable: true }
    PaymentMethod:
      type: string
      enum: [wallet, momo, card, cash]
    MobileNetwork:
      type: string
      enum: [mtn, telecel, at]
    PaymentChoice:
      description: momo takes phone and network. card takes savedCardId, or opens the gateway's card page.
      type: object
      additionalProperties: false
      required: [method]
      properties:
        method: { $ref: '#/components/schemas/PaymentMethod' }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        network: { $ref: '#/components/schemas/MobileNetwork' }
        savedCardId: { $ref: '#/components/schemas/Uuid' }
        saveCard: { type: boolean }
        returnUrl:
          description: Where the card page sends the browser afterwards.
          type: string
          maxLength: 300
    PaymentStatus:
      type: string
      enum: [initiated, pending, succeeded, failed, refunded]
    PaymentPurpose:
      type: string
      enum: [booking, top_up]
    PaymentFailureCode:
      type: string
      enum:
        - declined
        - insufficient_funds
        - otp_invalid
        - timed_out
        - cancelled
        - amount_mismatch
        - currency_mismatch
    NextActionType:
      type: string
      enum: [approve_on_phone, submit_otp, redirect]
    NextAction:
      type: object
      required: [type]
      properties:
        type: { $ref: '#/components/schemas/NextActionType' }
        displayText: { type: string }
        url: { type: string }
    Payment:
      type: object
      required: [id, reference, purpose, method, amountGhs, status, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        reference:
          description: Short form for receipts and support.
          type: string
        bookingId: { $ref: '#/components/schemas/Uuid' }
        purpose: { $ref: '#/components/schemas/PaymentPurpose' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        amountGhs: { $ref: '#/components/schemas/Money' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
        failureCode: { $ref: '#/components/schemas/PaymentFailureCode' }
        creditedGhs:
          description: Credited to the wallet after a late or mismatched success.
          allOf: [{ $ref: '#/components/schemas/Money' }]
        nextAction: { $ref: '#/components/schemas/NextAction' }
        expiresAt: { type: string, format: date-time }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        network: { $ref: '#/components/schemas/MobileNetwork' }
        cardBrand: { type: string }
        cardLast4: { type: string }
        createdAt: { type: string, format: date-time }
    CheckoutResult:
      type: object
      required: [payment]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
        booking: { $ref: '#/components/schemas/Booking' }
    OtpRequest:
      type: object
      additionalProperties: false
      required: [otp]
      properties:
        otp: { type: string, minLength: 1, maxLength: 20 }
    PaymentWebhook:
      type: object
      required: [reference]
      properties:
        reference: { $ref: '#/components/schemas/Uuid' }
    SavedCard:
      type: object
      required: [id, brand, last4, expiryMonth, expiryYear, isDefault]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        brand: { type: string }
        last4: { type: string }
        expiryMonth: { type: integer }
        expiryYear: { type: integer }
        isDefault: { type: boolean }
    SavedCardPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/SavedCard' } }
        nextCursor: { type: string, nullable: true }
    Wallet:
      type: object
      required: [balanceGhs]
      properties:
        balanceGhs: { $ref: '#/components/schemas/Money' }
    WalletTransactionType:
      type: string
      enum: [topup, charge, refund]
    WalletTransaction:
      type: object
      required: [id, type, amountGhs, balanceAfter, paymentId, method, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        type: { $ref: '#/components/schemas/WalletTransactionType' }
        amountGhs:
          description: Negative for a charge.
          allOf: [{ $ref: '#/components/schemas/Money' }]
        balanceAfter: { $ref: '#/components/schemas/Money' }
        paymentId: { $ref: '#/components/schemas/Uuid' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        network: { $ref: '#/components/schemas/MobileNetwork' }
        bookingId: { $ref: '#/components/schemas/Uuid' }
        service: { $ref: '#/components/schemas/Service' }
        subscriptionId: { $ref: '#/components/schemas/Uuid' }
        createdAt: { type: string, format: date-time }
    WalletTransactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/WalletTransaction' } }
        nextCursor: { type: string, nullable: true }
    TopUpRequest:
      type: object
      additionalProperties: false
      required: [amountGhs, payment]
      properties:
        amountGhs: { $ref: '#/components/schemas/Money' }
        payment: { $ref: '#/components/schemas/PaymentChoice' }
    TopUpResult:
      type: object
      required: [payment]
      properties:
        payment: { $ref: '#/components/schemas/Payment' }
    BookingStatus:
      type: string
      enum:
        - pending
        - assigned
        - en_route
        - arrived
        - in_progress
        - completed
        - cancelled
        - failed
    EndReason:
      type: string
      enum:
        - customer_cancelled
        - no_driver_accepted
        - driver_abandoned
        - driver_overdue
        - driver_unresponsive
        - driver_suspended
        - support_ended
    BookingLocation:
      description: Copied at checkout. A driver loses landmark, ghanaPostGps and photoUrl when the job ends.
      type: object
      required: [lat, lng, addressText]
      properties:
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        addressText: { type: string }
        label: { type: string }
        landmark: { type: string }
        ghanaPostGps: { type: string }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
    BookingCustomer:
      type: object
      required: [name]
      properties:
        name: { type: string }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
    BookingDriver:
      type: object
      required: [name, vehicle, ratingAvg, ratingCount]
      properties:
        name: { type: string }
        phone: { $ref: '#/components/schemas/PhoneNumber' }
        vehicle: { type: string }
        numberPlate: { type: string }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
    BookingPayment:
      type: object
      required: [id, method, status]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        method: { $ref: '#/components/schemas/PaymentMethod' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
    StatusChange:
      type: object
      required: [status, at]
      properties:
        status: { $ref: '#/components/schemas/BookingStatus' }
        at: { type: string, format: date-time }
    Booking:
      type: object
      required: [id, reference, customerId, customer, service, details, location, status, statusHistory, isOfferMoved, priceGhs, discountGhs, totalGhs, payment, photos, unreadMessageCount, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        reference:
          description: Short form for receipts and support.
          type: string
        customerId: { $ref: '#/components/schemas/Uuid' }
        customer: { $ref: '#/components/schemas/BookingCustomer' }
        driverId: { $ref: '#/components/schemas/Uuid' }
        driver: { $ref: '#/components/schemas/BookingDriver' }
        service: { $ref: '#/components/schemas/Service' }
        details: { $ref: '#/components/schemas/BookingDetails' }
        placeId: { $ref: '#/components/schemas/Uuid' }
        location: { $ref: '#/components/schemas/BookingLocation' }
        dropLat: { $ref: '#/components/schemas/Latitude' }
        dropLng: { $ref: '#/components/schemas/Longitude' }
        dropAddressText: { type: string }
        tripDistanceMeters: { type: integer }
        scheduledFor: { type: string, format: date-time }
        status: { $ref: '#/components/schemas/BookingStatus' }
        statusHistory: { type: array, items: { $ref: '#/components/schemas/StatusChange' } }
        endReason: { $ref: '#/components/schemas/EndReason' }
        endNote:
          description: The driver's reason for driver_abandoned.
          type: string
        isOfferMoved:
          description: Whether the offer has left the driver whom the customer chose.
          type: boolean
        offerExpiresAt:
          description: While pending, when the offer moves on or times out.
          type: string
          format: date-time
        acceptanceDeadline:
          description: While pending, when the booking is cancelled.
          type: string
          format: date-time
        driverDistanceMeters:
          description: For the driver of an open job, the straight line to the location.
          type: integer
        priceGhs: { $ref: '#/components/schemas/Money' }
        discountGhs: { $ref: '#/components/schemas/Money' }
        totalGhs: { $ref: '#/components/schemas/Money' }
        promoCode: { type: string }
        payment: { $ref: '#/components/schemas/BookingPayment' }
        subscriptionId: { $ref: '#/components/schemas/Uuid' }
        photos: { type: array, items: { $ref: '#/components/schemas/MediaUrl' } }
        proofPhotoUrl: { $ref: '#/components/schemas/MediaUrl' }
        etaMinutes: { type: integer }
        review: { $ref: '#/components/schemas/Review' }
        unreadMessageCount: { type: integer }
        chatClosesAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    BookingPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Booking' } }
        nextCursor: { type: string, nullable: true }
    StatusRequest:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { $ref: '#/components/schemas/BookingStatus' }
        proofPhotoUrl:
          description: For completed. A contactless job requires it.
          allOf: [{ $ref: '#/components/schemas/MediaUrl' }]
    AbandonRequest:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { type: string, minLength: 1, maxLength: 300 }
    Tracking:
      description: The position is present from en_route to in_progress. The route leads to the location, then to the drop point.
      type: object
      properties:
        position: { $ref: '#/components/schemas/TimedPosition' }
        etaMinutes: { type: integer }
        distanceMeters: { type: integer }
        polyline: { type: string }
        routeUpdatedAt: { type: string, format: date-time }
    ReviewInput:
      type: object
      additionalProperties: false
      required: [stars]
      properties:
        stars: { type: integer, minimum: 1, maximum: 5 }
        comment: { type: string, maxLength: 500 }
    Review:
      type: object
      required: [id, bookingId, stars, editableUntil, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bookingId: { $ref: '#/components/schemas/Uuid' }
        stars: { type: integer }
        comment: { type: string }
        editableUntil: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    ProblemReason:
      type: string
      enum:
        - driver_did_not_come
        - job_incomplete
        - damage
        - wrong_charge
        - driver_conduct
        - other
    ProblemResolution:
      type: string
      enum: [refunded, dismissed, resolved]
    ProblemReportInput:
      type: object
      additionalProperties: false
      required: [reason]
      properties:
        reason: { $ref: '#/components/schemas/ProblemReason' }
        note: { type: string, maxLength: 1000 }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
    ProblemReport:
      type: object
      required: [id, bookingId, reason, createdAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bookingId: { $ref: '#/components/schemas/Uuid' }
        reason: { $ref: '#/components/schemas/ProblemReason' }
        note: { type: string }
        photoUrl: { $ref: '#/components/schemas/MediaUrl' }
        resolution: { $ref: '#/components/schemas/ProblemResolution' }
        resolutionNote: { type: string }
        createdAt: { type: string, format: date-time }
    ProblemReportPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/ProblemReport' } }
        nextCursor: { type: string, nullable: true }
    Message:
      type: object
      required: [id, bookingId, senderId, sequence, sentAt]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        bookingId: { $ref: '#/components/schemas/Uuid' }
        senderId: { $ref: '#/components/schemas/Uuid' }
        sequence:
          description: Counts from 1 without gaps in each booking.
          type: integer
        requestId:
          description: Of the frame that sent it.
          type: string
        text: { type: string }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
        sentAt: { type: string, format: date-time }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Message' } }
        nextCursor: { type: string, nullable: true }
    ReadMarker:
      type: object
      additionalProperties: false
      required: [sequence]
      properties:
        sequence: { type: integer, minimum: 0, maximum: 1000000 }
    Driver:
      type: object
      required: [verified, online, vehicle, services, ratingAvg, ratingCount]
      properties:
        verified: { type: boolean }
        online: { type: boolean }
        vehicle: { type: string }
        numberPlate: { type: string }
        services: { type: array, items: { $ref: '#/components/schemas/Service' } }
        ratingAvg: { type: number, format: double }
        ratingCount: { type: integer }
    Availability:
      type: object
      additionalProperties: false
      required: [online]
      properties:
        online: { type: boolean }
    EarningsTotal:
      type: object
      required: [date, jobCount, totalGhs, cashGhs, prepaidGhs]
      properties:
        date:
          description: The first day covered.
          type: string
          format: date
        jobCount: { type: integer }
        totalGhs: { $ref: '#/components/schemas/Money' }
        cashGhs: { $ref: '#/components/schemas/Money' }
        prepaidGhs: { $ref: '#/components/schemas/Money' }
    Earnings:
      type: object
      required: [today, week, days]
      properties:
        today: { $ref: '#/components/schemas/EarningsTotal' }
        week: { $ref: '#/components/schemas/EarningsTotal' }
        days:
          description: Monday to Sunday of this week.
          type: array
          items: { $ref: '#/components/schemas/EarningsTotal' }
    SubscriptionStatus:
      type: string
      enum: [active, paused, cancelled]
    Frequency:
      type: string
      enum: [weekly, fortnightly]
    PauseReason:
      type: string
      enum: [customer, balance_insufficient, service_unpriced]
    SubscriptionInput:
      type: object
      additionalProperties: false
      required: [placeId, size, weekday, frequency]
      properties:
        placeId: { $ref: '#/components/schemas/Uuid' }
        size: { $ref: '#/components/schemas/Size' }
        weekday:
          description: 0 is Sunday.
          type: integer
          minimum: 0
          maximum: 6
        frequency: { $ref: '#/components/schemas/Frequency' }
        timeOfDay:
          description: Accra time. Defaults to 07:00.
          type: string
          pattern: '^([01]\d|2[0-3]):[0-5]\d$'
        contactless: { type: boolean }
    UpcomingPickup:
      description: A generated booking that the customer can still cancel.
      type: object
      required: [bookingId, scheduledFor]
      properties:
        bookingId: { $ref: '#/components/schemas/Uuid' }
        scheduledFor: { type: string, format: date-time }
    Subscription:
      type: object
      required: [id, size, weekday, frequency, timeOfDay, contactless, status, nextRunAt, nextDates]
      properties:
        id: { $ref: '#/components/schemas/Uuid' }
        placeId: { $ref: '#/components/schemas/Uuid' }
        size: { $ref: '#/components/schemas/Size' }
        weekday: { type: integer }
        frequency: { $ref: '#/components/schemas/Frequency' }
        timeOfDay: { type: string }
        contactless: { type: boolean }
        status: { $ref: '#/components/schemas/SubscriptionStatus' }
        pauseReason: { $ref: '#/components/schemas/PauseReason' }
        nextRunAt:
          description: The next pickup that is not yet generated.
          type: string
          format: date-time
        nextDates:
          description: nextRunAt and the occurrences after it. Empty unless active.
          type: array
          items: { type: string, format: date-time }
        upcomingPickup: { $ref: '#/components/schemas/UpcomingPickup' }
        priceGhs: { $ref: '#/components/schemas/Money' }
    SubscriptionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Subscription' } }
        nextCursor: { type: string, nullable: true }
    SkipRequest:
      type: object
      additionalProperties: false
      required: [nextRunAt]
      properties:
        nextRunAt:
          description: The occurrence to skip, so that a repeated request skips nothing more.
          type: string
          format: date-time
    JoinRequest:
      type: object
      additionalProperties: false
      required: [bookingId]
      properties:
        bookingId: { $ref: '#/components/schemas/Uuid' }
    MessageRequest:
      type: object
      additionalProperties: false
      required: [bookingId]
      properties:
        bookingId: { $ref: '#/components/schemas/Uuid' }
        text: { type: string, maxLength: 1000 }
        imageUrl: { $ref: '#/components/schemas/MediaUrl' }
    BookingStatusEvent:
      description: Also sent when an offer moves. Fetch the booking for the rest.
      type: object
      required: [bookingId, status]
      properties:
        bookingId: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/BookingStatus' }
    DriverLocationEvent:
      type: object
      required: [bookingId, lat, lng, at]
      properties:
        bookingId: { $ref: '#/components/schemas/Uuid' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        at: { type: string, format: date-time }
        etaMinutes: { type: integer }
        distanceMeters: { type: integer }
        routeUpdatedAt:
          description: Fetch the tracking for the new route when this changes.
          type: string
          format: date-time
    PaymentStatusEvent:
      type: object
      required: [paymentId, status]
      properties:
        paymentId: { $ref: '#/components/schemas/Uuid' }
        status: { $ref: '#/components/schemas/PaymentStatus' }
    ClientEvents:
      description: Data by event name. The ack of message carries the Message; other acks carry an empty object.
      type: object
      required: [join, leave, message, ping]
      properties:
        join: { $ref: '#/components/schemas/JoinRequest' }
        leave: { $ref: '#/components/schemas/JoinRequest' }
        message: { $ref: '#/components/schemas/MessageRequest' }
        ping: { type: object }
    ServerEvents:
      description: Data by event name. driver:location reaches only sockets that joined the booking; the others reach every socket of the users concerned.
      type: object
      required: [message:new, booking:status, driver:location, payment:status, notification:new]
      properties:
        message:new: { $ref: '#/components/schemas/Message' }
        booking:status: { $ref: '#/components/schemas/BookingStatusEvent' }
        driver:location: { $ref: '#/components/schemas/DriverLocationEvent' }
        payment:status: { $ref: '#/components/schemas/PaymentStatusEvent' }
        notification:new: { $ref: '#/components/schemas/Notification' }
