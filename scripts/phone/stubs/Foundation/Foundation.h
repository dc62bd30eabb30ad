#pragma once

typedef bool BOOL;
typedef long NSInteger;
typedef unsigned long NSUInteger;
typedef double NSTimeInterval;
#define YES true
#define NO false
#define nil nullptr
#define NS_ASSUME_NONNULL_BEGIN _Pragma("clang assume_nonnull begin")
#define NS_ASSUME_NONNULL_END _Pragma("clang assume_nonnull end")

@protocol NSObject
@end

__attribute__((objc_root_class))
@interface NSObject<NSObject>
+ (instancetype)alloc;
+ (Class)class;
- (instancetype)init;
- (BOOL)isKindOfClass:(Class)aClass;
- (id)mutableCopy;
@end

@interface NSString : NSObject
@property(readonly) const char* fileSystemRepresentation;
@property(readonly) NSString* stringByDeletingLastPathComponent;
- (NSString*)stringByAppendingPathComponent:(NSString*)component;
@end

@interface NSNumber : NSObject
@property(readonly) NSUInteger unsignedIntegerValue;
+ (NSNumber*)numberWithInt:(int)value;
+ (NSNumber*)numberWithUnsignedInt:(unsigned int)value;
@end

@interface NSData : NSObject
@property(readonly) const void* bytes;
@property(readonly) NSUInteger length;
+ (instancetype)dataWithBytes:(const void*)bytes length:(NSUInteger)length;
@end

@interface NSArray<__covariant Element> : NSObject
@property(readonly) NSUInteger count;
+ (instancetype)arrayWithObjects:(const Element[])objects count:(NSUInteger)count;
@end

@interface NSDictionary<__covariant Key, __covariant Value> : NSObject
+ (instancetype)dictionary;
- (Value)objectForKeyedSubscript:(Key)key;
@end

@interface NSMutableDictionary<Key, Value> : NSDictionary <Key, Value>
- (void)setObject:(Value)value forKeyedSubscript:(Key)key;
@end

struct NSRange {};
NSRange NSMakeRange(NSUInteger location, NSUInteger length);

@interface NSIndexSet : NSObject
+ (instancetype)indexSetWithIndexesInRange:(NSRange)range;
@end

@interface NSError : NSObject
@end

@interface NSBundle : NSObject
@property(class, readonly) NSBundle* mainBundle;
@property(readonly) NSString* bundlePath;
@property(readonly) NSString* resourcePath;
+ (instancetype)bundleWithPath:(NSString*)path;
@end

typedef NSString* NSNotificationName;

@interface NSNotification : NSObject
@property(readonly) NSDictionary* userInfo;
@end

@class NSOperationQueue;

@interface NSNotificationCenter : NSObject
@property(class, readonly) NSNotificationCenter* defaultCenter;
- (id<NSObject>)addObserverForName:(NSNotificationName)name
                            object:(id)object
                             queue:(NSOperationQueue*)queue
                        usingBlock:(void (^)(NSNotification*))block;
- (void)removeObserver:(id)observer;
@end

void NSLog(NSString* format, ...);

typedef NSObject* dispatch_queue_t;
dispatch_queue_t dispatch_get_main_queue();
void dispatch_async(dispatch_queue_t queue, void (^block)());
